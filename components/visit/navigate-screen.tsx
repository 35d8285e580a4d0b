import type { ReactElement } from "react";
import { Button, MissingRecordScreen } from "@/components/ui";
import type { Grave } from "@/domain/records";
import { recordDirectVisit } from "@/domain/trip";
import { useArrival } from "@/hooks/use-arrival";
import { useDatabase, useTable } from "@/hooks/use-records";
import { useUndoableCommit } from "@/hooks/use-undoable-commit";
import { createId } from "@/services/create-id";
import { navigateBack } from "@/utils/navigation";
import { GuidanceView } from "./guidance-view";
import { TargetCard } from "./target-card";

function GraveGuidance({ grave }: { grave: Grave }): ReactElement {
  const database = useDatabase();
  const commitWithUndo = useUndoableCommit();

  async function saveVisit(visitedAt: string): Promise<void> {
    const { trips, graves } = database.records.getState();
    const trip = recordDirectVisit(trips.list(), { grave, visitedAt, newTripId: createId() }, graves.get);
    await commitWithUndo({ save: { trips: [trip] } }, "Visit recorded");
    navigateBack();
  }

  const arrival = useArrival(grave, saveVisit);
  return (
    <GuidanceView
      title="To the grave"
      target={grave}
      position={arrival.position}
      footer={<Button label="Arrived" icon="check" disabled={!arrival.isInRange} onPress={arrival.markArrived} />}
    >
      <TargetCard grave={grave} arrival={arrival} />
    </GuidanceView>
  );
}

export function NavigateScreen({ graveId }: { graveId: string }): ReactElement {
  const grave = useTable("graves").get(graveId);
  return grave ? <GraveGuidance grave={grave} /> : <MissingRecordScreen recordName="grave" />;
}
