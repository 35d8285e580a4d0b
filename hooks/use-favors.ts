import {
  keepPreviousData,
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { type Favor, favorListResponseSchema } from "@/domain/api/favors";
import { messageListResponseSchema, type PushMessage } from "@/domain/api/push";
import type { Coordinates } from "@/domain/geo";
import { hasErrorCode } from "@/services/api/api-error";
import { fetchFavor, fetchFavorPhotoUri } from "@/services/favors/favor-requests";
import type { PhotoSize } from "@/services/photos/photo-file-name";
import { useOpenAccount } from "./use-account";
import { useIsScreenVisible } from "./use-app-status";

const ROOT_KEY = "favors";
/** A helper who loses the signal at the cemetery still has the favor that they loaded on the way. */
const FAVOR_CACHE_DURATION_MS = 24 * 3_600_000;

/** A failure is shown at once, with its cause, instead of pausing the query or retrying it behind a spinner. */
const FAIL_FAST_OPTIONS = { networkMode: "always", retry: false, refetchOnReconnect: true } as const;

function getFavorKey(favorId: string): string[] {
  return [ROOT_KEY, "detail", favorId];
}

export function invalidateFavors(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

/** Fetches again each time its screen becomes visible. */
function useFavorQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...FAIL_FAST_OPTIONS, subscribed: useIsScreenVisible(), ...options });
}

/** The favors that the user has requested or helped with. */
export function useOwnFavors(): UseQueryResult<Favor[]> {
  const { api } = useOpenAccount();
  return useFavorQuery({
    queryKey: [ROOT_KEY, "own"],
    queryFn: async () => (await api.request("GET", "/favors", favorListResponseSchema)).favors,
    gcTime: FAVOR_CACHE_DURATION_MS,
  });
}

export function useNearbyFavors({ lat, lng }: Coordinates): UseQueryResult<Favor[]> {
  const { api } = useOpenAccount();
  const body = { lat, lng };
  return useFavorQuery({
    queryKey: [ROOT_KEY, "nearby", body],
    queryFn: async () => (await api.request("POST", "/favors/nearby", favorListResponseSchema, { body })).favors,
    placeholderData: keepPreviousData,
  });
}

/** The data is `null` when the favor is gone or the user may no longer see it. */
export function useFavor(favorId: string): UseQueryResult<Favor | null> {
  const account = useOpenAccount();
  return useFavorQuery({
    queryKey: getFavorKey(favorId),
    queryFn: () =>
      fetchFavor(account, favorId).catch((error: unknown) =>
        hasErrorCode(error, "not_found") ? null : Promise.reject(error),
      ),
    gcTime: FAVOR_CACHE_DURATION_MS,
  });
}

export function useInboxMessages(): UseQueryResult<PushMessage[]> {
  const { api } = useOpenAccount();
  return useFavorQuery({
    queryKey: [ROOT_KEY, "inbox"],
    queryFn: async () => (await api.request("GET", "/inbox", messageListResponseSchema)).messages,
  });
}

export function useFavorPhotoUri(favorId: string, photoId: string | null, size: PhotoSize): UseQueryResult<string> {
  const account = useOpenAccount();
  return useQuery({
    ...FAIL_FAST_OPTIONS,
    queryKey: ["favor-photo", favorId, photoId, size],
    queryFn: photoId ? () => fetchFavorPhotoUri(account, favorId, photoId, size) : skipToken,
    staleTime: Infinity,
  });
}

/** Returns a function that awaits a change and updates the cache. A refusal refreshes it too, as it was out of date. */
export function useFavorChange(): (change: Promise<Favor>) => Promise<Favor> {
  const queryClient = useQueryClient();
  return (change) =>
    change
      .then((favor) => {
        queryClient.setQueryData(getFavorKey(favor.id), favor);
        return favor;
      })
      .finally(() => void invalidateFavors(queryClient));
}
