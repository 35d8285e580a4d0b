import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { ActionTile, AppText, Icon, PressTarget } from "@/components/ui";
import { useOpenAccount } from "@/hooks/use-account";
import { useDevices } from "@/hooks/use-app-services";
import { type PhotoSource, type StoredPhoto, storePhoto } from "@/services/photos/store-photo";
import { CameraSheet } from "./camera-sheet";
import { LibrarySheet } from "./library-sheet";
import { PhotoImage } from "./photo-image";

interface PhotoFieldProps {
  photoIds: readonly string[];
  maxCount: number;
  /** Called once per photo, after its files are written. */
  onAdd: (photo: StoredPhoto) => void;
  onRemove: (photoId: string) => void;
}

/** A form field that collects photos from the camera or the library. */
export function PhotoField({ photoIds, maxCount, onAdd, onRemove }: PhotoFieldProps): ReactElement {
  const { photoFiles } = useDevices();
  const account = useOpenAccount();
  const [openSheet, setOpenSheet] = useState<"camera" | "library" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  /** Sequential, so only one full-size bitmap is in memory. One failure does not discard the other photos. */
  async function addPhotos(sources: readonly PhotoSource[]): Promise<void> {
    const photos: StoredPhoto[] = [];
    const errors: unknown[] = [];
    for (const source of sources) {
      await storePhoto(photoFiles, account.key, source).then(
        (photo) => photos.push(photo),
        (error: unknown) => errors.push(error),
      );
    }
    closeSheet();
    photos.forEach((photo) => onAdd(photo));
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  return (
    <View className="gap-2">
      {photoIds.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {photoIds.map((photoId, index) => (
            <View key={photoId}>
              <PhotoImage photoId={photoId} className="size-28 rounded-xl" />
              <PressTarget
                aria-label={`Remove photo ${index + 1}`}
                className="absolute top-0 right-0 size-11 items-center justify-center"
                onPress={() => onRemove(photoId)}
              >
                <View className="size-7 items-center justify-center rounded-full bg-card">
                  <Icon name="close" size={16} />
                </View>
              </PressTarget>
            </View>
          ))}
        </ScrollView>
      )}
      {photoIds.length < maxCount ? (
        <View className="flex-row flex-wrap gap-2">
          <ActionTile icon="camera" label="Use camera" onPress={() => setOpenSheet("camera")} />
          <ActionTile icon="photos" label="From library" onPress={() => setOpenSheet("library")} />
        </View>
      ) : (
        <AppText variant="footnote" color="muted" className="px-1">
          The limit is {maxCount} photos. Remove one to add another.
        </AppText>
      )}
      {openSheet === "camera" && <CameraSheet onCapture={(source) => addPhotos([source])} onClose={closeSheet} />}
      {openSheet === "library" && (
        <LibrarySheet maxCount={maxCount - photoIds.length} onPick={addPhotos} onClose={closeSheet} />
      )}
    </View>
  );
}
