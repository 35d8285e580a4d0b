import { skipToken, useQuery } from "@tanstack/react-query";
import { round } from "es-toolkit";
import { type CemeterySuggestion, cemeterySuggestionResponseSchema } from "@/domain/api/cemeteries";
import type { Coordinates } from "@/domain/geo";
import { useOpenAccount } from "./use-account";

/** About 100 m, so GPS jitter and small pin moves reuse one answer. */
const POSITION_DECIMALS = 3;
const STALE_TIME_MS = 600_000;

/** Returns the nearest cemetery that the server may suggest, or `null` while loading, offline or when there is none. */
export function useServerCemeterySuggestion(position: Coordinates | null): CemeterySuggestion | null {
  const { api } = useOpenAccount();
  const body = position && { lat: round(position.lat, POSITION_DECIMALS), lng: round(position.lng, POSITION_DECIMALS) };
  const { data } = useQuery({
    queryKey: ["cemetery-suggestion", body],
    queryFn: body
      ? ({ signal }) =>
          api.request("POST", "/cemeteries/suggestion", cemeterySuggestionResponseSchema, { body, signal })
      : skipToken,
    staleTime: STALE_TIME_MS,
  });
  return data?.suggestion ?? null;
}
