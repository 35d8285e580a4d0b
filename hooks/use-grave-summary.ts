import type { Grave } from "@/domain/records";
import { type GraveSummary, summarizeGrave } from "@/store/grave-summary";
import { useTable } from "./use-records";

/** The returned function changes identity whenever a table that it reads changes. */
export function useGraveSummarizer(): (grave: Grave) => GraveSummary {
  const tables = { cemeteries: useTable("cemeteries"), people: useTable("people"), photos: useTable("photos") };
  return (grave) => summarizeGrave(tables, grave);
}

/** Returns `undefined` for an absent or deleted grave. */
export function useGraveSummary(graveId: string | undefined): GraveSummary | undefined {
  const grave = useTable("graves").get(graveId);
  const getSummary = useGraveSummarizer();
  return grave && getSummary(grave);
}
