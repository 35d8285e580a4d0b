import { router } from "expo-router";
import type { ReactElement } from "react";
import { type Coordinates, formatDistance, getDistanceM } from "@/domain/geo";
import type { Grave } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import { GraveRow } from "./grave-row";

/** A grave with its distance from `origin`. Pressing it opens the grave. */
export function NearbyGraveRow({ grave, origin }: { grave: Grave; origin: Coordinates | null }): ReactElement {
  const getSummary = useGraveSummarizer();
  const summary = getSummary(grave);
  const distanceText = origin && `${formatDistance(getDistanceM(origin, grave))} away`;
  const lines = [joinDetails(summary.cemetery?.name, distanceText), joinDetails(summary.lifespan, grave.plotNote)];
  return (
    <GraveRow
      summary={summary}
      subtitle={lines.filter(Boolean).join("\n")}
      onPress={() => router.push(`/grave/${grave.id}`)}
    />
  );
}
