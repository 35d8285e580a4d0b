import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PersonRow } from "@/components/person/person-row";
import { PhotoGallery } from "@/components/photo/photo-gallery";
import { PhotoImage } from "@/components/photo/photo-image";
import {
  AppText,
  Avatar,
  Card,
  ListRow,
  MissingRecordScreen,
  PASS_THROUGH_STYLE,
  RowGroup,
  Screen,
  Section,
  StackHeader,
} from "@/components/ui";
import { formatDistance, getDistanceM } from "@/domain/geo";
import { getInitials } from "@/domain/person-name";
import { joinDetails } from "@/domain/text";
import { useGraveSummary } from "@/hooks/use-grave-summary";
import { usePosition } from "@/hooks/use-position";
import type { GraveSummary } from "@/store/grave-summary";
import { GraveActions } from "./grave-actions";
import { GraveLocationCard } from "./grave-location-card";
import { GraveMenu } from "./grave-menu";

function GraveTitle({ summary: { grave, title, cemetery } }: { summary: GraveSummary }): ReactElement {
  const { fix } = usePosition();
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="detail" color="muted">
        {joinDetails(cemetery?.name, fix && `${formatDistance(getDistanceM(fix, grave))} away`)}
      </AppText>
    </View>
  );
}

export function GraveScreen({ graveId }: { graveId: string }): ReactElement {
  const summary = useGraveSummary(graveId);
  const { top, bottom } = useSafeAreaInsets();
  if (!summary) {
    return <MissingRecordScreen recordName="grave" />;
  }
  const { grave, people, photos } = summary;

  return (
    <Screen>
      <ScrollView style={{ marginTop: top }} contentContainerStyle={{ paddingBottom: bottom + 24 }}>
        {photos.length > 0 ? (
          <PhotoGallery
            className="h-72"
            count={photos.length}
            renderPhoto={(index, contentFit) => (
              <PhotoImage photoId={photos[index].id} size="full" contentFit={contentFit} className="flex-1" />
            )}
          />
        ) : (
          <PhotoImage photoId={undefined} className="h-40" />
        )}
        <View className="gap-5 p-4">
          <GraveTitle summary={summary} />
          <GraveActions grave={grave} />
          <Section title="Buried here">
            <RowGroup>
              {people.map((person) => (
                <PersonRow
                  key={person.id}
                  person={person}
                  leading={<Avatar initials={getInitials(person)} />}
                  onPress={() => router.push(`/person/${person.id}`)}
                />
              ))}
              {people.length === 0 && (
                <ListRow
                  icon="addPerson"
                  title="Add who is buried here"
                  onPress={() => router.push(`/grave/${graveId}/edit`)}
                />
              )}
            </RowGroup>
          </Section>
          <Section title="Finding it">
            <GraveLocationCard summary={summary} />
          </Section>
          {grave.notes ? (
            <Section title="Notes">
              <Card className="p-3.5">
                <AppText selectable>{grave.notes}</AppText>
              </Card>
            </Section>
          ) : null}
        </View>
      </ScrollView>
      <View className="absolute inset-x-0 top-0" style={PASS_THROUGH_STYLE}>
        <StackHeader actions={<GraveMenu graveId={graveId} />} />
      </View>
    </Screen>
  );
}
