import { type ReactElement, useState } from "react";
import { AppText, Button, Sheet } from "@/components/ui";
import { MAX_TRIP_STOPS } from "@/domain/records";
import { addStops, hasStop } from "@/domain/trip";
import { useTripDestinations } from "@/hooks/use-trip-destinations";
import { type TripDetails, useTripEditor } from "@/hooks/use-trips";
import { GraveChecklist } from "./grave-checklist";

interface AddStopsSheetProps {
  details: TripDetails;
  onClose: () => void;
}

export function AddStopsSheet({ details: { trip, stops, cemeteryId }, onClose }: AddStopsSheetProps): ReactElement {
  const editTrip = useTripEditor(trip.id);
  const destination = useTripDestinations().find((candidate) => candidate.cemeteryId === cemeteryId);
  const graves = destination?.graves.filter((grave) => !hasStop(trip, grave.id)) ?? [];
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  async function addSelectedGraves(): Promise<void> {
    const selectedGraves = graves.filter((grave) => selectedIds.includes(grave.id));
    await editTrip((current, getGrave) => addStops(current, selectedGraves, getGrave));
    onClose();
  }

  if (graves.length === 0) {
    return (
      <Sheet title="Add graves" onClose={onClose}>
        <AppText color="muted" className="px-1">
          You have recorded no other graves in this cemetery.
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Add graves"
      layout="fill"
      onClose={onClose}
      footer={<Button label="Add to trip" disabled={selectedIds.length === 0} onPress={addSelectedGraves} />}
    >
      <GraveChecklist
        graves={graves}
        selectedIds={selectedIds}
        maxCount={MAX_TRIP_STOPS - stops.length}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}
