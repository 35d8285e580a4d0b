import { sumBy } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { openNewTrip } from "@/components/trip/open-new-trip";
import { Button, ListRow, RowGroup, Sheet } from "@/components/ui";
import { type CemeteryGraves, findFamilyGraves } from "@/domain/family-graves";
import { MAX_TRIP_STOPS } from "@/domain/records";
import { formatCount, joinDetails } from "@/domain/text";
import { useFamily } from "@/hooks/use-family";
import { useTable } from "@/hooks/use-records";

/** Starts a trip to the graves of the person's relatives. It renders nothing when there are none. */
export function FamilyGravesButton({ personId }: { personId: string }): ReactElement | null {
  const family = useFamily();
  const graves = useTable("graves");
  const cemeteries = useTable("cemeteries");
  const [isChoosing, setIsChoosing] = useState(false);
  const groups = findFamilyGraves(family, personId, (id) => graves.get(id)).filter(({ cemeteryId }) =>
    cemeteries.get(cemeteryId),
  );
  const graveCount = sumBy(groups, (group) => group.graves.length);
  const needsChoice = groups.length > 1 || graveCount > MAX_TRIP_STOPS;

  function planTrip(group: CemeteryGraves): void {
    setIsChoosing(false);
    openNewTrip(group.graves.slice(0, MAX_TRIP_STOPS));
  }

  if (graveCount === 0) {
    return null;
  }
  return (
    <>
      <Button
        size="small"
        variant="tinted"
        icon="route"
        label={`Visit ${formatCount(graveCount, "family grave")}`}
        onPress={() => (needsChoice ? setIsChoosing(true) : planTrip(groups[0]))}
      />
      {isChoosing && (
        <Sheet title="Choose a cemetery" onClose={() => setIsChoosing(false)}>
          <RowGroup>
            {groups.map((group) => (
              <ListRow
                key={group.cemeteryId}
                icon="cemetery"
                title={cemeteries.get(group.cemeteryId)?.name}
                subtitle={joinDetails(
                  formatCount(group.graves.length, "family grave"),
                  group.graves.length > MAX_TRIP_STOPS && `A trip takes ${MAX_TRIP_STOPS}, closest relatives first`,
                )}
                onPress={() => planTrip(group)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
