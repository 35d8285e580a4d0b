import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { AppText, Button, DateField, RowGroup, Screen, ScreenFooter, Section, StackHeader } from "@/components/ui";
import { formatDistance } from "@/domain/geo";
import { getRouteLengthM } from "@/domain/route";
import { formatCount, joinDetails } from "@/domain/text";
import { type ResolvedStop, setNextStops } from "@/domain/trip";
import { useErrorDialog } from "@/hooks/use-async-action";
import { usePosition } from "@/hooks/use-position";
import { useRouteActions } from "@/hooks/use-route-actions";
import { type TripDetails, useTripEditor } from "@/hooks/use-trips";
import { AddStopsSheet } from "./add-stops-sheet";
import { DeleteTripButton } from "./delete-trip-button";
import { OfflinePackNotice } from "./offline-pack-notice";
import { RouteMap } from "./route-map";
import { SortableList } from "./sortable-list";
import { StopRow } from "./stop-row";
import { StopSheet } from "./stop-sheet";

function describeRemainingRoute({ pendingStops, closedStops }: TripDetails): string {
  const stopCount = formatCount(pendingStops.length, "stop");
  const length = formatDistance(getRouteLengthM(pendingStops.map((stop) => stop.grave)));
  return joinDetails(
    closedStops.length > 0 ? `${stopCount} left` : stopCount,
    pendingStops.length > 1 && `${length} in total`,
  );
}

/** A planned or active trip. */
export function TripPlan({ details }: { details: TripDetails }): ReactElement {
  const { trip, title, cemetery, stops, closedStops, pendingStops } = details;
  const isPlanned = trip.status === "planned";
  const editTrip = useTripEditor(trip.id);
  const showError = useErrorDialog();
  const { reorderFromHere, startVisit } = useRouteActions(details, usePosition());
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [selectedGraveId, setSelectedGraveId] = useState<string | null>(null);
  const [isAddingStops, setIsAddingStops] = useState(false);
  const selectedStop = stops.find((stop) => stop.graveId === selectedGraveId);

  function changeDate(plannedFor: string): void {
    editTrip((current) => ({ ...current, plannedFor })).catch(showError);
  }

  function renderStop(stop: ResolvedStop): ReactElement {
    const selectStop = (): void => setSelectedGraveId(stop.graveId);
    return <StopRow key={stop.graveId} details={details} stop={stop} hasChevron={false} onPress={selectStop} />;
  }

  return (
    <Screen>
      <StackHeader title={title} actions={<DeleteTripButton trip={trip} />} />
      <Animated.ScrollView ref={scrollRef}>
        <View className="gap-4 px-4 pt-2 pb-4">
          {stops.length > 0 && (
            <View className="gap-2">
              <RouteMap stops={stops} />
              {cemetery && <OfflinePackNotice cemetery={cemetery} />}
            </View>
          )}
          {isPlanned && <DateField label="Date" value={trip.plannedFor} onChange={changeDate} />}
          <View className="gap-2">
            <AppText role="heading" aria-level={2} variant="headline" className="px-1">
              {describeRemainingRoute(details)}
            </AppText>
            <View className="flex-row flex-wrap gap-2">
              {pendingStops.length > 1 && (
                <Button
                  label="Reorder from here"
                  icon="locate"
                  variant="tinted"
                  size="small"
                  onPress={reorderFromHere}
                />
              )}
              <Button
                label="Add graves"
                icon="add"
                variant="tinted"
                size="small"
                onPress={() => setIsAddingStops(true)}
              />
            </View>
            <SortableList
              ids={pendingStops.map((stop) => stop.graveId)}
              scrollRef={scrollRef}
              renderRow={(index) => renderStop(pendingStops[index])}
              onReorder={(graveIds) => editTrip((current) => setNextStops(current, graveIds))}
            />
          </View>
          {closedStops.length > 0 && (
            <Section title="Earlier stops">
              <RowGroup>{closedStops.map(renderStop)}</RowGroup>
            </Section>
          )}
        </View>
      </Animated.ScrollView>
      <ScreenFooter>
        <Button
          label={isPlanned ? "Start" : "Continue visit"}
          icon="walk"
          disabled={pendingStops.length === 0}
          onPress={isPlanned ? startVisit : () => router.replace(`/visit/${trip.id}`)}
        />
      </ScreenFooter>
      {selectedStop && <StopSheet details={details} stop={selectedStop} onClose={() => setSelectedGraveId(null)} />}
      {isAddingStops && <AddStopsSheet details={details} onClose={() => setIsAddingStops(false)} />}
    </Screen>
  );
}
