import { type ReactElement, useState } from "react";
import { createImportGroups, type ImportPhoto } from "@/domain/import";
import { createId } from "@/services/create-id";
import { createImportStore, type ImportStore } from "@/store/import-store";
import { ReviewStep } from "./review-step";
import { SelectionStep } from "./selection-step";

export function ImportScreen(): ReactElement {
  const [store, setStore] = useState<ImportStore | null>(null);

  function startReview(photos: readonly ImportPhoto[]): void {
    setStore(createImportStore(createImportGroups(photos, createId)));
  }

  return store ? <ReviewStep store={store} /> : <SelectionStep onContinue={startReview} />;
}
