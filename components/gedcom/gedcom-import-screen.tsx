import type { ReactElement } from "react";
import { useGedcomImport } from "@/hooks/use-gedcom-import";
import { ChooseFileStep } from "./choose-file-step";
import { ProgressStep } from "./progress-step";
import { ReviewStep } from "./review-step";

export function GedcomImportScreen(): ReactElement {
  const { preview, progress, refusalMessage, cancelTask, ...review } = useGedcomImport();
  if (progress) {
    return <ProgressStep progress={progress} onCancel={cancelTask} />;
  }
  if (preview) {
    return <ReviewStep preview={preview} {...review} />;
  }
  return <ChooseFileStep refusalMessage={refusalMessage} onChooseFile={review.chooseFile} />;
}
