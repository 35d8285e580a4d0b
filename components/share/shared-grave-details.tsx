import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { MapPanel } from "@/components/map/map-panel";
import { PhotoGallery } from "@/components/photo/photo-gallery";
import { AppText, Avatar, Card, ListRow, RowGroup, Section } from "@/components/ui";
import { getSharedPhotoPath, type SharedGrave } from "@/domain/api/share";
import { formatCoordinates } from "@/domain/geo";
import { formatFullLifespan } from "@/domain/life-date";
import { formatGraveTitle, formatPersonName, getInitials } from "@/domain/person-name";
import { useDevices } from "@/hooks/use-app-services";

const MAP_ZOOM = 17;
const PIN = (
  <View role="img" aria-label="The grave's pin" className="size-7 rounded-full border-2 border-background bg-accent" />
);

function SharedPhotos({ token, photos }: { token: string; photos: SharedGrave["photos"] }): ReactElement {
  const { network } = useDevices();
  return (
    <PhotoGallery
      className="h-64 rounded-2xl"
      count={photos.length}
      renderPhoto={(index, contentFit) => (
        <View className="pointer-events-none flex-1">
          {/* A disk cache would keep the photo after the link is revoked. */}
          <Image
            source={{ uri: network.apiUrl + getSharedPhotoPath(token, photos[index].id) }}
            accessibilityLabel=""
            contentFit={contentFit}
            cachePolicy="memory"
            style={{ flex: 1 }}
          />
        </View>
      )}
    />
  );
}

export function SharedGraveDetails({ token, grave }: { token: string; grave: SharedGrave }): ReactElement {
  const { position, cemeteryName, people, photos } = grave;
  return (
    <>
      {photos.length > 0 && <SharedPhotos token={token} photos={photos} />}
      <View>
        <AppText role="heading" variant="title">
          {formatGraveTitle(people)}
        </AppText>
        {cemeteryName ? (
          <AppText variant="detail" color="muted">
            {cemeteryName}
          </AppText>
        ) : null}
      </View>
      {people.length > 0 && (
        <Section title="On this grave">
          <RowGroup>
            {people.map((person, index) => (
              <ListRow
                key={index}
                leading={<Avatar initials={getInitials(person)} />}
                title={formatPersonName(person)}
                subtitle={formatFullLifespan(person)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Finding it">
        <Card>
          <MapPanel
            className="h-44"
            initialPositions={[position]}
            initialMaxZoom={MAP_ZOOM}
            getMarkers={() => [{ id: "grave", position, element: PIN, isPassive: true }]}
          />
          <ListRow icon="pin" title={formatCoordinates(position)} />
        </Card>
      </Section>
    </>
  );
}
