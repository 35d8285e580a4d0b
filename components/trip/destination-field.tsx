import { type ReactElement, useState } from "react";
import { Card, ListRow, RowGroup, Sheet } from "@/components/ui";
import { formatCount } from "@/domain/text";
import type { TripDestination } from "@/hooks/use-trip-destinations";

interface DestinationListProps {
  destinations: readonly TripDestination[];
  onSelect: (cemeteryId: string) => unknown;
}

export function DestinationList({ destinations, onSelect }: DestinationListProps): ReactElement {
  return (
    <RowGroup>
      {destinations.map(({ cemeteryId, name, graves }) => (
        <ListRow
          key={cemeteryId}
          icon="cemetery"
          title={name}
          subtitle={formatCount(graves.length, "grave")}
          onPress={() => onSelect(cemeteryId)}
        />
      ))}
    </RowGroup>
  );
}

export function DestinationField({
  destinations,
  selected,
  onSelect,
}: DestinationListProps & { selected: TripDestination }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDestination(cemeteryId: string): unknown {
    setIsSheetOpen(false);
    return cemeteryId === selected.cemeteryId ? undefined : onSelect(cemeteryId);
  }

  return (
    <Card>
      <ListRow
        icon="cemetery"
        title={selected.name}
        onPress={destinations.length > 1 ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <Sheet title="Choose a cemetery" onClose={() => setIsSheetOpen(false)}>
          <DestinationList destinations={destinations} onSelect={selectDestination} />
        </Sheet>
      )}
    </Card>
  );
}
