import { useInfiniteQuery } from "@tanstack/react-query";
import type { LibraryAsset, LibraryPermission } from "@/services/device/photo-library";
import { useDevices } from "./use-app-services";
import { usePermission } from "./use-permission";

const PAGE_SIZE = 90;

interface PhotoLibraryState {
  /** `undefined` while the system prompt is open. */
  permission: LibraryPermission | undefined;
  /** `undefined` until the first page is loaded. */
  assets: LibraryAsset[] | undefined;
  hasError: boolean;
  loadNextPage(): void;
  reloadAssets(): Promise<unknown>;
}

export function usePhotoLibrary(): PhotoLibraryState {
  const { photoLibrary } = useDevices();
  const permission = usePermission("photo-library", photoLibrary);
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ["library-assets", permission],
    queryFn: ({ pageParam }) => photoLibrary.listAssets(PAGE_SIZE, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: permission === "all" || permission === "limited",
    networkMode: "always",
    gcTime: 0,
    retry: false,
  });
  return {
    permission,
    assets: data?.pages.flatMap((page) => page.assets),
    hasError: isError,
    loadNextPage() {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
    reloadAssets: () => refetch(),
  };
}
