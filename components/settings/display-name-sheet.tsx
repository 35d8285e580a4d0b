import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { Button, FormTextField, Sheet } from "@/components/ui";
import { updateUserRequestSchema } from "@/domain/api/accounts";
import { useOpenAccount, useSession } from "@/hooks/use-account";
import { confirmDiscard } from "@/hooks/use-discard-guard";
import { saveDisplayName } from "@/services/accounts/user-requests";

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const account = useOpenAccount();
  const { user } = useSession();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: user?.displayName ?? "" },
    resolver: zodResolver(updateUserRequestSchema),
  });
  const { isDirty } = useFormState({ control });

  const submitForm = handleSubmit(async ({ displayName }) => {
    await saveDisplayName(account, displayName);
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title="Your name" onClose={requestClose} footer={<Button label="Save name" onPress={submitForm} />}>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="The other person in a favor sees this name, and never your email address."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </Sheet>
  );
}
