import { useQueries } from "@tanstack/react-query";
import { type Inscription, mergeInscriptions, readInscription } from "@/domain/inscription";
import { getPhotoFileName } from "@/services/photos/photo-file-name";
import { useOpenAccount } from "./use-account";
import { useDevices } from "./use-app-services";

/** Reads stored photos on the device. A photo that is unreadable or not downloaded contributes nothing. */
export function usePhotoInscription(photoIds: readonly string[]): { inscription: Inscription; isReading: boolean } {
  const { photoFiles, textRecognizer } = useDevices();
  const account = useOpenAccount();

  async function readPhoto(photoId: string): Promise<Inscription> {
    const uri = await photoFiles.getUri(getPhotoFileName(account.key, photoId, "full"));
    return readInscription(uri ? await textRecognizer.recognizeLines(uri) : [], new Date().getFullYear());
  }

  return useQueries({
    queries: photoIds.map((photoId) => ({
      queryKey: ["photo-inscription", photoId],
      queryFn: () => readPhoto(photoId),
      networkMode: "always" as const,
      staleTime: Infinity,
      retry: false,
    })),
    combine: (results) => ({
      inscription: mergeInscriptions(results.flatMap(({ data }) => data ?? [])),
      isReading: results.some(({ isPending }) => isPending),
    }),
  });
}
