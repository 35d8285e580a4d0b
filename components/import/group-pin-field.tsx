import type { ReactElement } from "react";
import { PinEditor } from "@/components/grave/pin-editor";
import { AppText, Section } from "@/components/ui";
import { formatCoordinates } from "@/domain/geo";
import type { Pin } from "@/domain/grave";
import type { ImportGroup } from "@/domain/import";
import { useTable } from "@/hooks/use-records";
import { createGroupMarkers } from "./group-markers";

function describePin(pin: Pin | null): string {
  if (!pin) {
    return "Tap the map where the grave is, or enter its coordinates.";
  }
  const origin = pin.accuracyM === undefined ? "Placed by hand" : "The photos were taken";
  return `${origin} at ${formatCoordinates(pin)}.`;
}

interface GroupPinFieldProps {
  groupId: string;
  groups: readonly ImportGroup[];
  pin: Pin | null;
  onChange: (pin: Pin) => void;
}

/** Edits one group's pin among the pins of the other groups. */
export function GroupPinField({ groupId, groups, pin, onChange }: GroupPinFieldProps): ReactElement {
  const latestGrave = useTable("graves").list().at(-1);
  return (
    <Section title="Pin">
      <AppText variant="detail" color="muted" className="px-1">
        {describePin(pin)}
      </AppText>
      <PinEditor
        position={pin}
        initialCenter={groups.find((group) => group.pin)?.pin ?? latestGrave}
        getMarkers={(viewport) => createGroupMarkers(groups, viewport).filter(({ id }) => id !== groupId)}
        onChange={({ lat, lng }) => onChange({ lat, lng, accuracyM: undefined })}
      />
    </Section>
  );
}
