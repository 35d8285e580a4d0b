import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { AppText, Button, FormTextField, ScrollScreen } from "@/components/ui";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, verifiedCredentialSchema } from "@/domain/api/accounts";
import { hasErrorCode } from "@/services/api/api-error";
import { showSnackbar } from "@/store/snackbar-store";

const formSchema = verifiedCredentialSchema.pick({ code: true });

interface CodeStepProps {
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
  onBack: () => void;
}

export function CodeStep({ email, submitLabel, onSubmit, onResend, onBack }: CodeStepProps): ReactElement {
  const { control, handleSubmit, setError, reset } = useForm({
    defaultValues: { code: "" },
    resolver: zodResolver(formSchema),
  });

  function showCodeError(error: unknown): void {
    if (!hasErrorCode(error, "invalid_code")) {
      throw error;
    }
    setError("code", { message: error.message }, { shouldFocus: true });
  }

  async function resendCode(): Promise<void> {
    await onResend();
    reset();
    showSnackbar("A new code is on its way");
  }

  const submitForm = (): Promise<void> => handleSubmit(({ code }) => onSubmit(code).catch(showCodeError))();

  return (
    <ScrollScreen title="Check your email" onBack={onBack} footer={<Button label={submitLabel} onPress={submitForm} />}>
      <View>
        <AppText color="muted">A {CODE_LENGTH}-digit code was sent to</AppText>
        <AppText variant="headline">{email}</AppText>
      </View>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. If it does not arrive, look in your spam folder.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <View>
        <Button label="Send a new code" variant="plain" onPress={resendCode} />
        <Button label="Use another address" variant="plain" onPress={onBack} />
      </View>
    </ScrollScreen>
  );
}
