import { listGraveBurials, writeGedcom } from "@/domain/gedcom";
import { getLocalDate } from "@/domain/trip";
import { UserFacingError } from "@/domain/user-facing-error";
import { useDevices } from "./use-app-services";
import { useDatabase } from "./use-records";

const GEDCOM_MIME_TYPE = "application/x-gedcom";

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
    await sharing.shareTextFile(`candlewalk-${getLocalDate(Date.now())}.ged`, text, GEDCOM_MIME_TYPE);
  };
}
