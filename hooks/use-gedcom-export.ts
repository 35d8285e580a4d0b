import { format } from "date-fns";
import { type Burial, writeGedcom } from "@/domain/gedcom";
import { UserFacingError } from "@/domain/user-facing-error";
import type { RecordTables } from "@/store/record-store";
import { useDevices } from "./use-app-services";
import { useDatabase } from "./use-records";

const GEDCOM_MIME_TYPE = "application/x-gedcom";

function listGraveBurials({ people, graves, cemeteries }: RecordTables): Burial[] {
  return people.list().flatMap((person) => {
    const grave = graves.get(person.graveId);
    if (!grave) {
      return [];
    }
    const place = cemeteries.get(grave.cemeteryId)?.name ?? person.burialPlace;
    return { personId: person.id, place, lat: grave.lat, lng: grave.lng };
  });
}

/** Returns a function that opens the share sheet with every person as a GEDCOM file. */
export function useGedcomExport(): () => Promise<void> {
  const { records } = useDatabase();
  const { sharing } = useDevices();
  return async () => {
    const tables = records.getState();
    if (tables.people.size === 0) {
      throw new UserFacingError("There is no one to export yet. Add a person first.");
    }
    const text = writeGedcom({
      people: tables.people.list(),
      relations: tables.relations.list(),
      burials: listGraveBurials(tables),
    });
    await sharing.shareTextFile(`candlewalk-${format(new Date(), "yyyy-MM-dd")}.ged`, text, GEDCOM_MIME_TYPE);
  };
}
