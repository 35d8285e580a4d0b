import { orderBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyTabView } from "@/components/shell/empty-tab-view";
import {
  Button,
  IconButton,
  type IconName,
  ListRow,
  RowGroupCell,
  Screen,
  Section,
  TabHeader,
  VirtualList,
} from "@/components/ui";
import type { Trip } from "@/domain/records";
import { formatCount, joinDetails } from "@/domain/text";
import { describeVisitedCount, formatTripDate, getTripDate } from "@/domain/trip";
import { useTable } from "@/hooks/use-records";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { type TripDetails, useTripResolver } from "@/hooks/use-trips";

interface TripSection {
  status: Trip["status"];
  title: string;
  icon: IconName;
  dateOrder: "asc" | "desc";
}

const SECTIONS: readonly TripSection[] = [
  { status: "active", title: "In progress", icon: "walk", dateOrder: "desc" },
  { status: "planned", title: "Planned", icon: "calendar", dateOrder: "asc" },
  { status: "done", title: "Past trips", icon: "checked", dateOrder: "desc" },
];

interface TripListItem {
  details: TripDetails;
  section: TripSection;
  isFirst: boolean;
  isLast: boolean;
}

function createListItems(trips: readonly TripDetails[]): TripListItem[] {
  return SECTIONS.flatMap((section) => {
    const members = trips.filter(({ status }) => status === section.status);
    const datedMembers = members.map((details) => ({ details, date: getTripDate(details.trip) }));
    return orderBy(datedMembers, ["date"], [section.dateOrder]).map(({ details }, index) => ({
      details,
      section,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    }));
  });
}

function TripRow({ details: { trip, title, stops, status }, section, isFirst, isLast }: TripListItem): ReactElement {
  const stopCount = status === "planned" ? formatCount(stops.length, "stop") : describeVisitedCount(stops);
  const resumeVisit = (): void => router.push(`/visit/${trip.id}`);
  const row = (
    <RowGroupCell isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon={section.icon}
        title={title}
        subtitle={joinDetails(formatTripDate(trip), stopCount)}
        onPress={() => router.push(`/trip/${trip.id}`)}
      />
      {status === "active" && (
        <Button label="Continue visit" variant="tinted" size="small" className="mx-3.5 mb-3" onPress={resumeVisit} />
      )}
    </RowGroupCell>
  );
  return (
    <View className={isLast ? "pb-5" : undefined}>
      {isFirst ? <Section title={section.title}>{row}</Section> : row}
    </View>
  );
}

const openTripForm = (): void => router.push("/trip/new");

export function TripsScreen(): ReactElement {
  const trips = useTable("trips");
  const resolveTrip = useTripResolver();
  const paddingBottom = useTabBarInset();

  if (trips.size === 0) {
    return (
      <Screen>
        <EmptyTabView
          tabTitle="Trips"
          icon="route"
          title="No trips yet"
          message="Choose the graves you want to visit, and Candlewalk puts them in walking order."
        >
          <Button label="New trip" icon="add" onPress={openTripForm} />
        </EmptyTabView>
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader
        title="Trips"
        subtitle={formatCount(trips.size, "trip")}
        actions={<IconButton icon="add" label="New trip" variant="primary" onPress={openTripForm} />}
      />
      <VirtualList
        data={createListItems(trips.list().map(resolveTrip))}
        keyExtractor={(item) => item.details.trip.id}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        renderItem={({ item }) => <TripRow {...item} />}
      />
    </Screen>
  );
}
