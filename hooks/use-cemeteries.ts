import { sortBy } from "es-toolkit";
import type { Cemetery } from "@/domain/records";
import { foldText } from "@/domain/text";
import { useTable } from "./use-records";

/** Sorted by name. */
export function useCemeteriesWithGraves(): Cemetery[] {
  const graves = useTable("graves");
  const cemeteries = useTable("cemeteries");
  const usedCemeteries = cemeteries.list().filter(({ id }) => graves.listReferencing(id).length > 0);
  return sortBy(usedCemeteries, [(cemetery) => foldText(cemetery.name)]);
}
