import type { ReactElement } from "react";
import { ListRow, Notice, RowGroup, Section } from "@/components/ui";
import type { GedcomWarning } from "@/domain/gedcom";
import { WARNING_TEXTS, type WarningGroup } from "./warning-texts";

interface WarningsProps {
  warnings: readonly GedcomWarning[];
}

function listWarningTexts(
  warnings: readonly GedcomWarning[],
  group: WarningGroup,
): { title: string; message?: string }[] {
  return Object.entries(WARNING_TEXTS).flatMap(([kind, text]) => {
    const warning = warnings.find((candidate) => candidate.kind === kind);
    return warning && text.group === group ? { title: text.formatTitle(warning.count), message: text.message } : [];
  });
}

/** The warnings that may be a reason to choose another file. */
export function FileProblemNotices({ warnings }: WarningsProps): ReactElement[] {
  return listWarningTexts(warnings, "problem").map((text) => <Notice key={text.title} tone="warning" {...text} />);
}

function WarningSection({
  title,
  group,
  warnings,
}: WarningsProps & { title: string; group: WarningGroup }): ReactElement | null {
  const texts = listWarningTexts(warnings, group);
  if (texts.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {texts.map((text) => (
          <ListRow key={text.title} title={text.title} subtitle={text.message} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function WarningSections({ warnings }: WarningsProps): ReactElement {
  return (
    <>
      <WarningSection title="Kept in each person's notes" group="inNotes" warnings={warnings} />
      <WarningSection title="Cannot be kept" group="omitted" warnings={warnings} />
    </>
  );
}
