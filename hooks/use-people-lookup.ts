import type { PeopleLookup } from "@/domain/import";
import { usePeopleDirectory } from "./use-people-directory";
import { useTable } from "./use-records";

export function usePeopleLookup(): PeopleLookup {
  const directory = usePeopleDirectory();
  const graves = useTable("graves");
  return { searchPeople: directory.search, hasGrave: (person) => graves.get(person.graveId) !== undefined };
}
