import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow, RowGroup } from "@/components/ui";
import { formatCoordinates, formatDistance } from "@/domain/geo";
import { formatLocalDate } from "@/domain/trip";
import { useLastVisitedAt } from "@/hooks/use-trips";
import type { GraveSummary } from "@/store/grave-summary";

export function GraveLocationCard({ summary: { grave, cemetery } }: { summary: GraveSummary }): ReactElement {
  const lastVisitedAt = useLastVisitedAt(grave.id);
  const accuracyText = grave.accuracyM === undefined ? "Pinned" : `Pinned to within ${formatDistance(grave.accuracyM)}`;
  return (
    <RowGroup>
      <ListRow
        icon="pin"
        title={grave.plotNote ?? "Add a plot note"}
        subtitle={`${accuracyText} at ${formatCoordinates(grave).replace(" ", "\u00a0")}`}
        onPress={() => router.push(`/grave/${grave.id}/edit`)}
      />
      {cemetery && (
        <ListRow
          icon="cemetery"
          title={cemetery.name}
          subtitle="Rename, move or resize"
          onPress={() => router.push(`/cemetery/${cemetery.id}`)}
        />
      )}
      {lastVisitedAt ? <ListRow icon="walk" title="Last visited" subtitle={formatLocalDate(lastVisitedAt)} /> : null}
    </RowGroup>
  );
}
