import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Card, RowGroup, Section } from "@/components/ui";
import { formatDistance } from "@/domain/geo";
import { formatDuration, formatTripDate, summarizeVisit } from "@/domain/trip";
import type { TripDetails } from "@/hooks/use-trips";
import { RouteMap } from "./route-map";
import { StopRow } from "./stop-row";

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card accessible className="min-w-[30%] grow items-center px-3 py-3">
      <AppText variant="subtitle">{value}</AppText>
      <AppText variant="footnote" color="muted">
        {label}
      </AppText>
    </Card>
  );
}

/** The content of a completed trip's screen. */
export function TripSummary({ details }: { details: TripDetails }): ReactElement {
  const { trip, title, stops } = details;
  const { visitedCount, distanceM, durationMinutes } = summarizeVisit(stops);
  return (
    <>
      <View className="px-1">
        <AppText role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText color="muted">{formatTripDate(trip)}</AppText>
      </View>
      {stops.length === 0 ? (
        <AppText color="muted" className="px-1">
          The graves of this trip have been removed.
        </AppText>
      ) : (
        <>
          <View className="gap-2">
            <View className="flex-row flex-wrap gap-2">
              <Statistic value={`${visitedCount} of ${stops.length}`} label="Visited" />
              {visitedCount > 1 && <Statistic value={formatDistance(distanceM)} label="Distance" />}
              {durationMinutes !== null && <Statistic value={formatDuration(durationMinutes)} label="Time" />}
            </View>
            <RouteMap stops={stops} />
          </View>
          <Section title="Stops">
            <RowGroup>
              {stops.map((stop) => (
                <StopRow
                  key={stop.graveId}
                  details={details}
                  stop={stop}
                  onPress={() => router.push(`/grave/${stop.graveId}`)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </>
  );
}
