import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { getPhotoFileName, type PhotoSize } from "@/services/photos/photo-file-name";
import { useOpenAccount } from "./use-account";
import { useDevices } from "./use-app-services";

/** Returns `null` while the file is loading or unavailable. A photo from another device is downloaded on demand. */
export function usePhotoUri(photoId: string | undefined, size: PhotoSize): string | null {
  const { photoFiles } = useDevices();
  const { key, database, sync } = useOpenAccount();

  async function loadUri(id: string): Promise<string | null> {
    const fileName = getPhotoFileName(key, id, size);
    const storedUri = await photoFiles.getUri(fileName);
    if (storedUri || !database.records.getState().photos.get(id)) {
      return storedUri;
    }
    await sync.downloads.downloadPhoto(id, size);
    return photoFiles.getUri(fileName);
  }

  const { data: uri = null, refetch } = useQuery({
    queryKey: ["photo-uri", key, photoId, size],
    queryFn: photoId ? () => loadUri(photoId) : skipToken,
    networkMode: "always",
    // An absent file is looked for again on mounting, on reconnecting and on returning to the app.
    staleTime: (query) => (query.state.data ? Infinity : 0),
    refetchOnReconnect: true,
  });

  useEffect(() => {
    if (!photoId || uri) {
      return undefined;
    }
    return sync.downloads.subscribe((downloadedId) => {
      if (downloadedId === photoId) {
        void refetch();
      }
    });
  }, [sync, photoId, uri, refetch]);

  return uri;
}
