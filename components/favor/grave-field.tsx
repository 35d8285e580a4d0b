import { type ReactElement, useState } from "react";
import { GraveRow } from "@/components/grave/grave-row";
import { GravePicker } from "@/components/person/grave-picker";
import { Card, FieldError, ListRow, Notice, Section } from "@/components/ui";
import { useGraveSummary } from "@/hooks/use-grave-summary";

interface GraveFieldProps {
  graveId: string;
  error: string | undefined;
  onChange: (graveId: string) => void;
}

export function GraveField({ graveId, error, onChange }: GraveFieldProps): ReactElement {
  const summary = useGraveSummary(graveId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const closePicker = (): void => setIsPickerOpen(false);
  return (
    <Section title="Grave">
      <Card>
        {summary ? (
          <GraveRow summary={summary} onPress={openPicker} />
        ) : (
          <ListRow icon="pin" title="Choose a grave" onPress={openPicker} />
        )}
      </Card>
      {error ? <FieldError message={error} /> : null}
      {summary?.photos.length === 0 && (
        <Notice
          title="This grave has no photo"
          message="Describe the headstone in your message, so it is easy to find."
        />
      )}
      {isPickerOpen && (
        <GravePicker
          onClose={closePicker}
          onPick={(grave) => {
            onChange(grave.id);
            closePicker();
          }}
        />
      )}
    </Section>
  );
}
