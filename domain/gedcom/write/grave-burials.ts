import { UNNAMED_CEMETERY } from "../../grave";
import type { Cemetery, Grave, Person } from "../../records";
import { foldText } from "../../text";
import type { Burial } from "../types";

interface ExportedRecords {
  cemeteries: { get(id: string | undefined): Cemetery | undefined };
  graves: { get(id: string | undefined): Grave | undefined };
  people: { list(): readonly Person[] };
}

/** `burialPlace` is kept when it includes the cemetery's name, because it usually adds the town and the country. */
function selectPlace(cemetery: Cemetery | undefined, burialPlace: string | undefined): string | undefined {
  if (!cemetery || cemetery.name === UNNAMED_CEMETERY) {
    return burialPlace;
  }
  return burialPlace && foldText(burialPlace).includes(foldText(cemetery.name)) ? burialPlace : cemetery.name;
}

/** Returns a burial at the grave's pin for each person who has a grave. */
export function listGraveBurials({ cemeteries, graves, people }: ExportedRecords): Burial[] {
  return people.list().flatMap((person) => {
    const grave = graves.get(person.graveId);
    if (!grave) {
      return [];
    }
    const place = selectPlace(cemeteries.get(grave.cemeteryId), person.burialPlace);
    return { personId: person.id, place, lat: grave.lat, lng: grave.lng };
  });
}
