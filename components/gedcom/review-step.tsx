import { type ReactElement, useState } from "react";
import { Button, Notice, ScrollScreen } from "@/components/ui";
import { formatCount, formatInteger } from "@/domain/text";
import type { GedcomImport } from "@/hooks/use-gedcom-import";
import type { GedcomPreview } from "@/services/gedcom/import-file";
import { ContentsCard } from "./contents-card";
import { MatchesSheet } from "./matches-sheet";
import { FileProblemNotices, WarningSections } from "./warning-sections";

interface ReviewStepProps extends Pick<
  GedcomImport,
  "acceptedMatches" | "setAcceptedMatches" | "newPersonCount" | "chooseFile" | "confirmImport"
> {
  preview: GedcomPreview;
}

/** Names the merges, so that none happens without the user having read it. */
function formatConfirmLabel(newPersonCount: number, mergeCount: number): string {
  if (newPersonCount === 0) {
    return mergeCount > 0 ? `Merge ${formatCount(mergeCount, "person", "people")}` : "Update the tree";
  }
  const addLabel = `Add ${formatCount(newPersonCount, "person", "people")}`;
  return mergeCount > 0 ? `${addLabel} and merge ${formatInteger(mergeCount)}` : addLabel;
}

export function ReviewStep({
  preview: { contents, knownIds, matches },
  acceptedMatches,
  setAcceptedMatches,
  newPersonCount,
  chooseFile,
  confirmImport,
}: ReviewStepProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const confirmLabel = formatConfirmLabel(newPersonCount, acceptedMatches.size);
  const separateCount = matches.length - acceptedMatches.size;
  const matchOutcomes = [
    acceptedMatches.size > 0 && `${formatInteger(acceptedMatches.size)} will be merged with the person you have.`,
    separateCount > 0 && `${formatInteger(separateCount)} will be added separately.`,
  ];

  return (
    <ScrollScreen title="Import a family tree" footer={<Button label={confirmLabel} onPress={confirmImport} />}>
      <FileProblemNotices warnings={contents.warnings} />
      {knownIds.size > 0 && (
        <Notice
          tone="success"
          title={
            knownIds.size === contents.people.length
              ? "Everyone in this file is already here"
              : `${formatCount(knownIds.size, "person is", "people are")} already here`
          }
          message="They are not added again, and your changes to their details stay."
        />
      )}
      {matches.length > 0 && (
        <Notice
          tone="warning"
          icon="merge"
          title={`${formatCount(matches.length, "person", "people")} may already be here`}
          message={matchOutcomes.filter(Boolean).join("\n")}
          action={{ label: "Review matches", onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <ContentsCard contents={contents} />
      <WarningSections warnings={contents.warnings} />
      <Button label="Choose another file" variant="plain" onPress={chooseFile} />
      {isSheetOpen && (
        <MatchesSheet
          matches={matches}
          acceptedMatches={acceptedMatches}
          onChange={setAcceptedMatches}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
