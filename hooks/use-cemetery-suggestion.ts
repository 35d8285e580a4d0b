import type { Coordinates } from "@/domain/geo";
import { type CemeterySuggestion, findNearbyCemetery } from "@/domain/grave";
import { useCemeteriesWithGraves } from "./use-cemeteries";

export function useCemeterySuggestion(position: Coordinates | null): CemeterySuggestion | null {
  const cemeteries = useCemeteriesWithGraves();
  return (position && findNearbyCemetery(cemeteries, position)) ?? null;
}
