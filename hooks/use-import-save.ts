import type { ImportGroup } from "@/domain/import";
import { formatCount } from "@/domain/text";
import { saveImport } from "@/services/import/save-import";
import type { TaskOptions } from "@/services/import/task-options";
import { requestConfirmation } from "@/store/dialog-store";
import { useOpenAccount } from "./use-account";
import { useDevices } from "./use-app-services";
import { useCemeterySuggester } from "./use-cemetery-suggestion";
import { usePeopleLookup } from "./use-people-lookup";

function confirmMissingPhotos(photoCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `${formatCount(photoCount, "photo")} could not be copied`,
    message: "This happens when a photo is damaged or only in the cloud, or when your phone is out of storage.",
    confirmLabel: "Save the rest",
    cancelLabel: "Go back",
  });
}

export function useImportSave(): (groups: readonly ImportGroup[], options: TaskOptions) => Promise<boolean> {
  const account = useOpenAccount();
  const { photoFiles } = useDevices();
  const peopleLookup = usePeopleLookup();
  const suggestCemetery = useCemeterySuggester();
  return (groups, options) =>
    saveImport(groups, { account, photoFiles, peopleLookup, suggestCemetery, confirmMissingPhotos }, options);
}
