import type { Coordinates } from "@/domain/geo";
import { type CemeterySuggestion, findNearbyCemetery } from "@/domain/grave";
import { useCemeteriesWithGraves } from "./use-cemeteries";
import { useServerCemeterySuggester, useServerCemeterySuggestion } from "./use-server-cemetery-suggestion";

/** The server is asked only when none of the user's own cemeteries is nearby. */
export function useCemeterySuggestion(position: Coordinates | null): CemeterySuggestion | null {
  const cemeteries = useCemeteriesWithGraves();
  const ownCemetery = position && findNearbyCemetery(cemeteries, position);
  const serverSuggestion = useServerCemeterySuggestion(ownCemetery ? null : position);
  return ownCemetery ?? serverSuggestion;
}

/** The same suggestion as a function, for positions that are not rendered. */
export function useCemeterySuggester(): (position: Coordinates) => Promise<CemeterySuggestion | null> {
  const cemeteries = useCemeteriesWithGraves();
  const getServerSuggestion = useServerCemeterySuggester();
  return async (position) => findNearbyCemetery(cemeteries, position) ?? getServerSuggestion(position);
}
