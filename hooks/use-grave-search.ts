import { once } from "es-toolkit";
import { useMemo } from "react";
import type { Coordinates } from "@/domain/geo";
import { filterGraves, getGraveSearchText, sortGraves } from "@/domain/grave";
import type { Grave } from "@/domain/records";
import { useGraveSummarizer } from "./use-grave-summary";

/** The search texts are built on the first query, and again after a write. */
export function useGraveSearch(graves: readonly Grave[], query: string, origin: Coordinates | null): Grave[] {
  const getSummary = useGraveSummarizer();
  const getSearchTexts = useMemo(
    () => once(() => graves.map((grave) => getGraveSearchText(getSummary(grave)))),
    [getSummary, graves],
  );
  const matches = filterGraves(graves, query, (index) => getSearchTexts()[index]);
  return sortGraves(matches, origin);
}
