import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { LibraryGrid } from "@/components/photo/library-grid";
import { AppText, Button, FieldError, Screen, ScreenFooter, StackHeader } from "@/components/ui";
import { type ImportPhoto, indexImportedAssets, MAX_IMPORT_PHOTO_COUNT } from "@/domain/import";
import { formatCount } from "@/domain/text";
import { useDevices } from "@/hooks/use-app-services";
import { useImportTask } from "@/hooks/use-import-task";
import { useTable } from "@/hooks/use-records";
import type { LibraryAsset } from "@/services/device/photo-library";
import { readPositions } from "@/services/import/read-positions";
import { TaskProgressRow } from "./task-progress-row";

export function SelectionStep({ onContinue }: { onContinue: (photos: ImportPhoto[]) => void }): ReactElement {
  const { photoLibrary } = useDevices();
  const recordedPhotos = useTable("photos");
  const isImported = useMemo(() => indexImportedAssets(recordedPhotos.list()), [recordedPhotos]);
  const [selectedAssets, setSelectedAssets] = useState<LibraryAsset[]>([]);
  const { progress, runTask, cancelTask } = useImportTask();
  const newAssets = selectedAssets.filter((asset) => !isImported(asset));
  const importedCount = selectedAssets.length - newAssets.length;
  const isOverLimit = newAssets.length > MAX_IMPORT_PHOTO_COUNT;

  async function readSelection(): Promise<void> {
    const photos = await runTask((options) => readPositions(photoLibrary, newAssets, options));
    if (photos) {
      onContinue(photos);
    }
  }

  return (
    <Screen>
      <StackHeader title="Choose grave photos" />
      <View className="flex-1 px-3.5">
        <LibraryGrid selectedAssets={selectedAssets} isImported={isImported} onChange={setSelectedAssets} />
      </View>
      <ScreenFooter>
        {importedCount > 0 && (
          <AppText role="status" variant="detail" color="muted" className="text-center">
            Leaving out {formatCount(importedCount, "photo")} that you imported before.
          </AppText>
        )}
        {isOverLimit && (
          <FieldError message={`You can import up to ${formatCount(MAX_IMPORT_PHOTO_COUNT, "photo")} at a time.`} />
        )}
        {progress && (
          <TaskProgressRow title="Finding places" progress={progress} actionLabel="Cancel" onAction={cancelTask} />
        )}
        {newAssets.length > 0 && (
          <Button
            label={`Review ${formatCount(newAssets.length, "photo")}`}
            disabled={isOverLimit}
            onPress={readSelection}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
