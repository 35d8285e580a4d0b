import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { LocationNotice } from "@/components/map/location-notice";
import { PhotoField } from "@/components/photo/photo-field";
import {
  AppText,
  Button,
  FieldError,
  FormTextField,
  LoadingView,
  Notice,
  ScrollScreen,
  Section,
} from "@/components/ui";
import { type Favor, MAX_FAVOR_TEXT_LENGTH, MAX_PROOF_PHOTOS, type Proof, proofFormSchema } from "@/domain/api/favors";
import { UserFacingError } from "@/domain/user-facing-error";
import { useOpenAccount } from "@/hooks/use-account";
import { useErrorDialog } from "@/hooks/use-async-action";
import { useFavor, useFavorChange } from "@/hooks/use-favors";
import { usePosition } from "@/hooks/use-position";
import { useProofDrafts, useStoredProofDraft } from "@/hooks/use-proof-draft";
import { sendProof } from "@/services/favors/favor-requests";
import { findAllowedAction } from "./favor-action-button";
import { FavorFallbackScreen } from "./favor-fallback-screen";
import { describeStatus, STATUS_TAGS } from "./favor-wording";
import { OfflineNotice } from "./query-status";

function ProofForm({ favor, defaultValues }: { favor: Favor; defaultValues: Proof }): ReactElement {
  const account = useOpenAccount();
  const drafts = useProofDrafts();
  const applyChange = useFavorChange();
  const showError = useErrorDialog();
  const { fix, status } = usePosition();
  const { control, getValues, handleSubmit } = useForm({ resolver: zodResolver(proofFormSchema), defaultValues });
  const photos = useController({ control, name: "photoIds" });
  const canSubmit = findAllowedAction(favor, ["submit"]) !== undefined;
  const photoError = photos.fieldState.error?.message;

  function saveDraft(): void {
    const { photoIds, note = "" } = getValues();
    drafts.saveDraft({ favorId: favor.id, deadline: favor.deadline, photoIds, note }).catch(showError);
  }

  function changePhotos(ids: string[]): void {
    photos.field.onChange(ids);
    saveDraft();
  }

  async function submitProof(proof: Proof): Promise<void> {
    if (!fix) {
      throw new UserFacingError("Proof needs your position, which is not known yet. Your photos are kept.");
    }
    await applyChange(sendProof(account, favor.id, { ...proof, position: { lat: fix.lat, lng: fix.lng } }));
    router.dismissTo(`/favor/${favor.id}`);
    await drafts.removeDraft(favor.id);
  }

  return (
    <ScrollScreen
      title="Proof"
      footer={<Button label="Send proof" disabled={!canSubmit} onPress={() => handleSubmit(submitProof)()} />}
    >
      {canSubmit ? (
        <AppText color="muted">
          Photograph the grave{favor.type === "photo" ? "" : " with the lit candle"}, with its name in view. Send the
          photos before you leave the cemetery.
        </AppText>
      ) : (
        <Notice tone="warning" title={STATUS_TAGS[favor.status].label} message={describeStatus(favor)} />
      )}
      <OfflineNotice message="Your photos stay here. Send them from a spot in the cemetery that has a signal." />
      <LocationNotice status={status} fallback="Your position shows that you are at the cemetery." />
      <Section title="Photos">
        <PhotoField
          photoIds={photos.field.value}
          maxCount={MAX_PROOF_PHOTOS}
          onAdd={(photo) => changePhotos([...getValues("photoIds"), photo.id])}
          onRemove={(photoId) => changePhotos(getValues("photoIds").filter((id) => id !== photoId))}
        />
        {photoError ? <FieldError message={photoError} /> : null}
      </Section>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint={`Optional, up to ${MAX_FAVOR_TEXT_LENGTH} characters.`}
        multiline
        onChangeText={saveDraft}
      />
    </ScrollScreen>
  );
}

export function ProofScreen({ favorId }: { favorId: string }): ReactElement {
  const query = useFavor(favorId);
  const draft = useStoredProofDraft(favorId);
  if (!query.data) {
    return <FavorFallbackScreen query={query} />;
  }
  if (draft === undefined) {
    return <LoadingView label="Opening the proof" />;
  }
  return <ProofForm favor={query.data} defaultValues={{ photoIds: draft?.photoIds ?? [], note: draft?.note ?? "" }} />;
}
