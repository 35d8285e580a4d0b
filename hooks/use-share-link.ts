import { useQuery, useQueryClient } from "@tanstack/react-query";
import { okResponseSchema } from "@/domain/api/common";
import { type ShareLink, shareLinkSchema, shareStatusSchema } from "@/domain/api/share";
import { useOpenAccount } from "./use-account";

interface ShareLinkState {
  /** `null` when the grave is not shared, and `undefined` until the server has answered. */
  link: ShareLink | null | undefined;
  loadError: Error | null;
  reloadLink: () => Promise<unknown>;
  /** Syncs the grave and its photos, then resolves to its link, which is created if there is none. */
  publishGrave: () => Promise<ShareLink>;
  revokeLink: () => Promise<void>;
}

export function useShareLink(graveId: string): ShareLinkState {
  const { api, sync } = useOpenAccount();
  const queryClient = useQueryClient();
  const path = `/graves/${graveId}/share-link`;
  const queryKey = ["share-link", graveId];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: async ({ signal }) => (await api.request("GET", path, shareStatusSchema, { signal })).link,
    // Another device can create or revoke the link, so an earlier answer is not reused.
    gcTime: 0,
    retry: false,
  });

  async function setLink(link: ShareLink | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, link);
  }

  return {
    link: data,
    loadError: error,
    reloadLink: () => refetch(),
    async publishGrave() {
      await sync.ensureGraveOnServer(graveId);
      const link = await api.request("PUT", path, shareLinkSchema);
      await setLink(link);
      return link;
    },
    async revokeLink() {
      await api.request("DELETE", path, okResponseSchema);
      await setLink(null);
    },
  };
}
