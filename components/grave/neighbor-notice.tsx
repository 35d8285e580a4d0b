import { router } from "expo-router";
import type { ReactElement } from "react";
import { Notice } from "@/components/ui";
import { type Coordinates, findNearest } from "@/domain/geo";
import { useGraveSummary } from "@/hooks/use-grave-summary";
import { useTable } from "@/hooks/use-records";

const NEIGHBOR_DISTANCE_M = 4;

/** Points out a possible duplicate without blocking, because neighboring graves are often this close. */
export function NeighborNotice({ graveId, pin }: { graveId: string; pin: Coordinates }): ReactElement | null {
  const otherGraves = useTable("graves")
    .list()
    .filter(({ id }) => id !== graveId);
  const neighbor = useGraveSummary(findNearest(otherGraves, pin, NEIGHBOR_DISTANCE_M)?.id);
  if (!neighbor) {
    return null;
  }
  return (
    <Notice
      title="A grave is already saved within a few metres"
      message={`${neighbor.title}. If this is a different grave, carry on.`}
      action={{ label: "See that grave", onPress: () => router.push(`/grave/${neighbor.grave.id}`) }}
    />
  );
}
