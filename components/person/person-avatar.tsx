import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { PhotoImage } from "@/components/photo/photo-image";
import { Avatar } from "@/components/ui";
import { getInitials } from "@/domain/person-name";
import type { Draft, Person } from "@/domain/records";
import { useTable } from "@/hooks/use-records";

/** The cover photo of the person's grave, or their initials. */
export function PersonAvatar({ person }: { person: Draft<Person> }): ReactElement {
  const grave = useTable("graves").get(person.graveId);
  const photos = useTable("photos");
  const coverPhoto = grave && sortBy(photos.listReferencing(grave.id), ["sortIndex", "id"])[0];
  return coverPhoto ? (
    <PhotoImage photoId={coverPhoto.id} className="size-11 rounded-full" />
  ) : (
    <Avatar initials={getInitials(person)} />
  );
}
