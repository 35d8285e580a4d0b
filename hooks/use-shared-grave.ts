import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { NOT_SHARED_CODE, type SharedGrave, sharedGraveSchema } from "@/domain/api/share";
import type { ApiClient } from "@/services/api/api-client";
import { hasErrorCode } from "@/services/api/api-error";
import { useAppServices } from "./use-app-services";

async function fetchSharedGrave(api: ApiClient, token: string, signal: AbortSignal): Promise<SharedGrave | null> {
  try {
    return await api.request("GET", `/shared-graves/${encodeURIComponent(token)}`, sharedGraveSchema, { signal });
  } catch (error) {
    if (hasErrorCode(error, NOT_SHARED_CODE)) {
      return null;
    }
    throw error;
  }
}

/** Needs no account. `data` is `null` when the grave is not shared, so a revocation replaces the cached grave. */
export function useSharedGrave(token: string): UseQueryResult<SharedGrave | null> {
  const { publicApi } = useAppServices();
  return useQuery({
    queryKey: ["shared-grave", token],
    queryFn: ({ signal }) => fetchSharedGrave(publicApi, token, signal),
    gcTime: 0,
    retry: false,
  });
}
