import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import {
  AppText,
  Button,
  DateField,
  FormTextField,
  ScrollScreen,
  Section,
  SegmentedControl,
  StatusView,
} from "@/components/ui";
import { favorFormSchema, type FavorFormValues, MAX_FAVOR_TEXT_LENGTH } from "@/domain/api/favors";
import { DEADLINE_MESSAGE, getDeadlineDates, resolveDeadline } from "@/domain/favor";
import { useIsGuest, useOpenAccount } from "@/hooks/use-account";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFavorChange } from "@/hooks/use-favors";
import { useNotificationPreference } from "@/hooks/use-notification-preference";
import { useTable } from "@/hooks/use-records";
import { createId } from "@/services/create-id";
import { getUtcOffsetMinutes, requestFavor } from "@/services/favors/favor-requests";
import { GraveField } from "./grave-field";
import { OfflineNotice } from "./query-status";
import { SaveAccountView } from "./save-account-view";

const TITLE = "Request a favor";
const TYPE_OPTIONS = [
  { label: "Candle", value: "candle" },
  { label: "Photo", value: "photo" },
  { label: "Both", value: "both" },
];

function RequestForm({ initialGraveId }: { initialGraveId: string }): ReactElement {
  const account = useOpenAccount();
  const applyChange = useFavorChange();
  const notifications = useNotificationPreference();
  const [idempotencyKey] = useState(createId);
  const [{ defaultDate, ...dateRange }] = useState(() => getDeadlineDates(Date.now(), getUtcOffsetMinutes()));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(favorFormSchema),
    defaultValues: { graveId: initialGraveId, type: "candle", message: "", deadlineDate: defaultDate },
  });
  const graveId = useController({ control, name: "graveId" });
  const type = useController({ control, name: "type" });
  const deadlineDate = useController({ control, name: "deadlineDate" });
  const disableDiscardGuard = useDiscardGuard(useFormState({ control }).isDirty);

  async function sendRequest(values: FavorFormValues): Promise<void> {
    if (!resolveDeadline(values.deadlineDate, Date.now(), getUtcOffsetMinutes())) {
      setError("deadlineDate", { message: DEADLINE_MESSAGE });
      return;
    }
    const favor = await applyChange(requestFavor(account, values, idempotencyKey));
    disableDiscardGuard();
    router.replace(`/favor/${favor.id}`);
    notifications.requestPermission();
  }

  return (
    <ScrollScreen title={TITLE} footer={<Button label="Send request" onPress={() => handleSubmit(sendRequest)()} />}>
      <OfflineNotice message="You can send this request once you reconnect." />
      <GraveField
        graveId={graveId.field.value}
        error={graveId.fieldState.error?.message}
        onChange={graveId.field.onChange}
      />
      <Section title="What to ask for">
        <SegmentedControl
          label="What to ask for"
          options={TYPE_OPTIONS}
          value={type.field.value}
          onChange={type.field.onChange}
        />
      </Section>
      <DateField
        label="Deadline"
        {...dateRange}
        value={deadlineDate.field.value}
        error={deadlineDate.fieldState.error?.message}
        onChange={deadlineDate.field.onChange}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        hint={`Optional, up to ${MAX_FAVOR_TEXT_LENGTH} characters.`}
        multiline
      />
      <AppText variant="footnote" color="muted" className="px-1">
        Other people on Candlewalk will see your message and the grave's names, cemetery, first photo and pin. Whoever
        accepts also sees its plot note and your display name, and never your email address.
      </AppText>
    </ScrollScreen>
  );
}

export function RequestFavorScreen({ graveId }: { graveId: string | undefined }): ReactElement {
  const isGuest = useIsGuest();
  const graves = useTable("graves");
  if (isGuest) {
    return (
      <ScrollScreen title={TITLE}>
        <SaveAccountView />
      </ScrollScreen>
    );
  }
  if (graves.size === 0) {
    return (
      <ScrollScreen title={TITLE}>
        <StatusView icon="pin" title="Add a grave first" message="A helper finds the grave by its pin and its photo.">
          <Button label="Add grave" icon="add" onPress={() => router.replace("/grave/new")} />
        </StatusView>
      </ScrollScreen>
    );
  }
  const grave = graves.size === 1 ? graves.list()[0] : graves.get(graveId);
  return <RequestForm initialGraveId={grave?.id ?? ""} />;
}
