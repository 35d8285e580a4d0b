import type { ReactElement } from "react";
import { View } from "react-native";
import { PhotoImage } from "@/components/photo/photo-image";
import { AppText, Avatar } from "@/components/ui";
import { sortGravePhotos } from "@/domain/grave";
import { getInitials } from "@/domain/person-name";
import type { Draft, Person } from "@/domain/records";
import { useTable } from "@/hooks/use-records";

function useCoverPhotoId({ graveId }: Draft<Person>): string | undefined {
  const grave = useTable("graves").get(graveId);
  const photos = useTable("photos");
  return grave && sortGravePhotos(photos.listReferencing(grave.id))[0]?.id;
}

/** The cover photo of the person's grave, or their initials. */
export function PersonAvatar({ person }: { person: Draft<Person> }): ReactElement {
  const photoId = useCoverPhotoId(person);
  return photoId ? (
    <PhotoImage photoId={photoId} className="size-11 rounded-full" />
  ) : (
    <Avatar initials={getInitials(person)} />
  );
}

/** The large form of `PersonAvatar`. */
export function PersonPortrait({ person }: { person: Draft<Person> }): ReactElement {
  const photoId = useCoverPhotoId(person);
  return photoId ? (
    <PhotoImage photoId={photoId} className="size-28 rounded-full" />
  ) : (
    <View aria-hidden className="size-24 items-center justify-center rounded-full bg-accent-soft">
      <AppText variant="largeTitle" color="accent" allowFontScaling={false} numberOfLines={1}>
        {getInitials(person)}
      </AppText>
    </View>
  );
}
