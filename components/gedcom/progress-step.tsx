import type { ReactElement } from "react";
import { Button, ProgressBar, ScrollScreen, StatusView } from "@/components/ui";
import type { ImportProgress } from "@/hooks/use-gedcom-import";

const PHASE_TEXTS = {
  reading: { title: "Reading the file", message: "Nothing is saved yet." },
  saving: { title: "Adding your family", message: "Everyone is saved together at the end." },
};

interface ProgressStepProps {
  progress: ImportProgress;
  onCancel: () => void;
}

export function ProgressStep({ progress: { phase, fraction }, onCancel }: ProgressStepProps): ReactElement {
  // The final write is atomic and cannot be interrupted.
  const isWriting = phase === "saving" && fraction === 1;
  return (
    <ScrollScreen title="Import a family tree">
      <StatusView icon="tree" {...PHASE_TEXTS[phase]}>
        <ProgressBar label={isWriting ? "Saving" : `${Math.round(fraction * 100)}% done`} fraction={fraction} />
        {/* Not in the footer, where the second tap of a double tap on the confirm button would press it. */}
        <Button label="Cancel" variant="secondary" className="mt-4" disabled={isWriting} onPress={onCancel} />
      </StatusView>
    </ScrollScreen>
  );
}
