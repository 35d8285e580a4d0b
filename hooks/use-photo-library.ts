import { useInfiniteQuery } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { useEffect } from "react";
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
  /** Loads further pages while the last loaded asset matches, and resolves to all matching assets. */
  loadMatchingAssets(isMatch: (asset: LibraryAsset) => boolean): Promise<LibraryAsset[]>;
  reloadAssets(): Promise<unknown>;
}

export function usePhotoLibrary(): PhotoLibraryState {
  const { photoLibrary } = useDevices();
  const permission = usePermission("photo-library", photoLibrary, "denied");
  const isGranted = permission === "all" || permission === "limited";
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ["library-assets", permission],
    queryFn: ({ pageParam }) => photoLibrary.listAssets(PAGE_SIZE, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isGranted,
    // Android's cursor is an offset, so a new photo repeats one on the next page.
    select: ({ pages }) =>
      uniqBy(
        pages.flatMap((page) => page.assets),
        (asset) => asset.id,
      ),
    networkMode: "always",
    gcTime: 0,
    retry: false,
  });

  useEffect(
    () => (isGranted ? photoLibrary.watchAssets(() => void refetch()) : undefined),
    [isGranted, photoLibrary, refetch],
  );

  async function loadMatchingAssets(isMatch: (asset: LibraryAsset) => boolean): Promise<LibraryAsset[]> {
    let result = { data, hasNextPage, isError };
    while (result.hasNextPage && !result.isError && result.data?.slice(-1).some(isMatch)) {
      result = await fetchNextPage({ cancelRefetch: false });
    }
    return result.data?.filter(isMatch) ?? [];
  }

  return {
    permission,
    assets: data,
    hasError: isError,
    loadNextPage() {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
    loadMatchingAssets,
    reloadAssets: () => refetch(),
  };
}
