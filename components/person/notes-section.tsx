import { type ReactElement, useState } from "react";
import { AppText, Button, Card, Section } from "@/components/ui";
import { sanitizeText } from "@/domain/records";

/** Imported biographies run to many pages, which are slow to lay out. */
const PREVIEW_LENGTH = 400;

export function NotesSection({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && notes.length > PREVIEW_LENGTH;
  return (
    <Section title="Notes">
      <Card>
        <AppText selectable className="p-3.5">
          {isTruncated ? `${sanitizeText(notes.slice(0, PREVIEW_LENGTH))}…` : notes}
        </AppText>
        {isTruncated && <Button label="Read all" variant="plain" size="small" onPress={() => setIsExpanded(true)} />}
      </Card>
    </Section>
  );
}
