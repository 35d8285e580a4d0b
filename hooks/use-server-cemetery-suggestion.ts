import { onlineManager, useQuery, useQueryClient } from "@tanstack/react-query";
import { round } from "es-toolkit";
import { cemeterySuggestionResponseSchema } from "@/domain/api/cemeteries";
import type { Coordinates } from "@/domain/geo";
import type { CemeterySuggestion } from "@/domain/grave";
import type { ApiClient } from "@/services/api/api-client";
import { useOpenAccount } from "./use-account";

/** About 100 m, so GPS jitter and small pin moves reuse one answer. */
const POSITION_DECIMALS = 3;
const STALE_TIME_MS = 600_000;
/** Short, because a save can wait for the answer. */
const TIMEOUT_MS = 3000;

interface SuggestionQuery {
  queryKey: unknown[];
  queryFn: () => Promise<CemeterySuggestion | null>;
  staleTime: number;
}

function createSuggestionQuery(api: ApiClient, position: Coordinates | null): SuggestionQuery {
  const body = position && { lat: round(position.lat, POSITION_DECIMALS), lng: round(position.lng, POSITION_DECIMALS) };
  const options = { body, timeoutMs: TIMEOUT_MS };
  return {
    queryKey: ["cemetery-suggestion", body],
    queryFn: async () =>
      (await api.request("POST", "/cemeteries/suggestion", cemeterySuggestionResponseSchema, options)).suggestion,
    staleTime: STALE_TIME_MS,
  };
}

/** Returns the nearest cemetery that the server may suggest, or `null` while loading, offline or when there is none. */
export function useServerCemeterySuggestion(position: Coordinates | null): CemeterySuggestion | null {
  const { api } = useOpenAccount();
  return useQuery({ ...createSuggestionQuery(api, position), enabled: position !== null }).data ?? null;
}

/** The same cached query as a function. It resolves to `null` when offline or on a failure. */
export function useServerCemeterySuggester(): (position: Coordinates) => Promise<CemeterySuggestion | null> {
  const { api } = useOpenAccount();
  const queryClient = useQueryClient();
  return async (position) =>
    onlineManager.isOnline() ? queryClient.fetchQuery(createSuggestionQuery(api, position)).catch(() => null) : null;
}
