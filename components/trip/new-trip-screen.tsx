import { zodResolver } from "@hookform/resolvers/zod";
import { intersection, uniq } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { LocationNotice } from "@/components/map/location-notice";
import {
  Button,
  DateField,
  FieldError,
  Screen,
  ScreenFooter,
  ScrollScreen,
  Section,
  StackHeader,
  StatusView,
} from "@/components/ui";
import { MAX_TRIP_STOPS } from "@/domain/records";
import { orderStops } from "@/domain/route";
import { createTrip, getLocalDate, tripFormSchema, type TripFormValues } from "@/domain/trip";
import { confirmDiscard, useDiscardGuard } from "@/hooks/use-discard-guard";
import { usePosition } from "@/hooks/use-position";
import { useDatabase, useTable } from "@/hooks/use-records";
import { type TripDestination, useTripDestinations } from "@/hooks/use-trip-destinations";
import { createId } from "@/services/create-id";
import { DestinationField, DestinationList } from "./destination-field";
import { GraveChecklist } from "./grave-checklist";

interface Preselection {
  /** Defaults to the cemetery of the graves. */
  cemeteryId: string | undefined;
  graveIds: readonly string[];
}

function getDefaultValues(destinations: readonly TripDestination[], preselection: Preselection): TripFormValues {
  const destination =
    destinations.find(({ cemeteryId }) => cemeteryId === preselection.cemeteryId) ??
    destinations.find(({ graves }) => graves.some((grave) => preselection.graveIds.includes(grave.id))) ??
    (destinations.length === 1 ? destinations[0] : undefined);
  return {
    cemeteryId: destination?.cemeteryId ?? "",
    plannedFor: getLocalDate(Date.now()),
    graveIds: intersection(uniq(preselection.graveIds), destination?.graves.map((grave) => grave.id) ?? []),
  };
}

function NoGravesView(): ReactElement {
  return (
    <StatusView icon="pin" title="Add a grave first" message="A trip leads you to graves that you have recorded.">
      <Button label="Add grave" icon="add" onPress={() => router.replace("/grave/new")} />
    </StatusView>
  );
}

export function NewTripScreen(preselection: Preselection): ReactElement {
  const database = useDatabase();
  const graves = useTable("graves");
  const destinations = useTripDestinations();
  const { fix, status } = usePosition();
  const [tripId] = useState(createId);
  const [defaultValues] = useState(() => getDefaultValues(destinations, preselection));
  const { control, handleSubmit } = useForm({ resolver: zodResolver(tripFormSchema), defaultValues });
  const cemeteryId = useController({ control, name: "cemeteryId" });
  const plannedFor = useController({ control, name: "plannedFor" });
  const graveIds = useController({ control, name: "graveIds" });
  const disableDiscardGuard = useDiscardGuard(graveIds.fieldState.isDirty);
  const destination = destinations.find((candidate) => candidate.cemeteryId === cemeteryId.field.value);

  async function changeCemetery(id: string): Promise<void> {
    if (graveIds.field.value.length === 0 || (await confirmDiscard())) {
      cemeteryId.field.onChange(id);
      graveIds.field.onChange([]);
    }
  }

  async function buildRoute(values: TripFormValues): Promise<void> {
    const selectedGraves = values.graveIds.flatMap((id) => graves.get(id) ?? []);
    const route = orderStops(selectedGraves, status === "precise" ? fix : null);
    const trip = createTrip(tripId, { ...values, graveIds: route.map((grave) => grave.id) });
    await database.commit({ save: { trips: [trip] } });
    disableDiscardGuard();
    router.replace(`/trip/${tripId}`);
  }

  if (!destination) {
    return (
      <ScrollScreen title="New trip">
        {destinations.length === 0 ? (
          <NoGravesView />
        ) : (
          <Section title="Choose a cemetery">
            <DestinationList destinations={destinations} onSelect={changeCemetery} />
          </Section>
        )}
      </ScrollScreen>
    );
  }
  const selectionError = graveIds.fieldState.error?.message;
  return (
    <Screen>
      <StackHeader title="New trip" />
      <View className="flex-1 px-4 pt-2">
        <GraveChecklist
          graves={destination.graves}
          selectedIds={graveIds.field.value}
          maxCount={MAX_TRIP_STOPS}
          onChange={graveIds.field.onChange}
          header={
            <>
              <DestinationField destinations={destinations} selected={destination} onSelect={changeCemetery} />
              <DateField
                label="Date"
                value={plannedFor.field.value}
                minimumDate={defaultValues.plannedFor}
                error={plannedFor.fieldState.error?.message}
                onChange={plannedFor.field.onChange}
              />
              <LocationNotice status={status} fallback="The route starts from the first grave you tick." />
            </>
          }
        />
      </View>
      <ScreenFooter>
        {selectionError ? <FieldError message={selectionError} /> : null}
        <Button label="Build route" icon="route" onPress={() => handleSubmit(buildRoute)()} />
      </ScreenFooter>
    </Screen>
  );
}
