import { skipToken, useQuery } from "@tanstack/react-query";
import { getPhotoFileName, type PhotoSize } from "@/services/photos/photo-file-name";
import { useOpenAccount } from "./use-account";
import { useDevices } from "./use-app-services";

/** Returns `null` while the file is loading or unavailable. */
export function usePhotoUri(photoId: string | undefined, size: PhotoSize): string | null {
  const { photoFiles } = useDevices();
  const account = useOpenAccount();
  const fileName = photoId && getPhotoFileName(account.key, photoId, size);
  const { data } = useQuery({
    queryKey: ["photo-uri", fileName],
    queryFn: fileName ? () => photoFiles.getUri(fileName) : skipToken,
    networkMode: "always",
    staleTime: Infinity,
  });
  return data ?? null;
}
