import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button, Screen, ScreenFooter, StackHeader } from "@/components/ui";
import { type ImportGroup, isAwaitingText } from "@/domain/import";
import { formatCount } from "@/domain/text";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useImportRecognition } from "@/hooks/use-import-recognition";
import { useImportSave } from "@/hooks/use-import-save";
import { useImportTask } from "@/hooks/use-import-task";
import { requestConfirmation } from "@/store/dialog-store";
import type { ImportStore } from "@/store/import-store";
import { showSnackbar } from "@/store/snackbar-store";
import { mergeClassNames } from "@/utils/class-names";
import { navigateBack } from "@/utils/navigation";
import { ReviewList } from "./review-list";
import { TaskProgressRow } from "./task-progress-row";

function formatSaveLabel(createCount: number, updateCount: number): string {
  if (createCount === 0) {
    return updateCount === 0 ? "Create graves" : `Update ${formatCount(updateCount, "grave")}`;
  }
  return `Create ${formatCount(createCount, "grave")}${updateCount > 0 ? ` and update ${updateCount}` : ""}`;
}

/** Saving ends the review, so it asks first when names are still to come or cards are undecided. */
async function confirmEarlySave(groups: readonly ImportGroup[], isReading: boolean): Promise<boolean> {
  const unreadCount = groups.filter(
    (group) => isReading && group.decision === "accepted" && isAwaitingText(group),
  ).length;
  const pendingCount = groups.filter(({ pin, decision }) => pin && decision === "pending").length;
  const warnings = [
    unreadCount > 0 && `The names on ${formatCount(unreadCount, "headstone")} have not been read yet.`,
    pendingCount > 0 && `${formatCount(pendingCount, "card")} that you have not confirmed will be left out.`,
  ].filter(Boolean);
  return (
    warnings.length === 0 ||
    requestConfirmation({
      title: "Finish the import now?",
      message: warnings.join(" "),
      confirmLabel: "Finish now",
      cancelLabel: "Keep reviewing",
    })
  );
}

export function ReviewStep({ store }: { store: ImportStore }): ReactElement {
  const { groups } = useStore(store);
  const saveGroups = useImportSave();
  const { progress: saveProgress, runTask, cancelTask } = useImportTask();
  const isSaving = saveProgress !== null;
  const { progress: readProgress, isStopped, setIsStopped } = useImportRecognition(store, isSaving);
  const disableDiscardGuard = useDiscardGuard(groups.some(({ decision }) => decision !== "discarded"));
  const acceptedGroups = groups.filter(({ decision }) => decision === "accepted");
  const createCount = acceptedGroups.filter(({ targetGrave }) => !targetGrave).length;
  const updateCount = uniq(acceptedGroups.flatMap(({ targetGrave }) => targetGrave?.id ?? [])).length;

  async function saveAcceptedGroups(): Promise<void> {
    const isConfirmed = await confirmEarlySave(groups, !isStopped);
    if (isConfirmed && (await runTask((options) => saveGroups(acceptedGroups, options)))) {
      disableDiscardGuard();
      navigateBack();
      showSnackbar(`${formatCount(createCount + updateCount, "grave")} saved`);
    }
  }

  return (
    <Screen>
      <StackHeader title="Review graves" />
      <View aria-hidden={isSaving} className={mergeClassNames("flex-1", isSaving && "pointer-events-none opacity-40")}>
        <ReviewList store={store} />
      </View>
      <ScreenFooter>
        {saveProgress && (
          <TaskProgressRow title="Saving photos" progress={saveProgress} actionLabel="Cancel" onAction={cancelTask} />
        )}
        {readProgress && !isSaving && (
          <TaskProgressRow
            title={isStopped ? "Reading stopped" : "Reading photos"}
            progress={readProgress}
            actionLabel={isStopped ? "Resume" : "Stop"}
            onAction={() => setIsStopped(!isStopped)}
          />
        )}
        <Button
          label={formatSaveLabel(createCount, updateCount)}
          disabled={acceptedGroups.length === 0}
          onPress={saveAcceptedGroups}
        />
      </ScreenFooter>
    </Screen>
  );
}
