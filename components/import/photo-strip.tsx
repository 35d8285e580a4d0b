import type { ReactElement } from "react";
import { View } from "react-native";
import { LibraryImage } from "@/components/photo/library-tile";
import { AppText } from "@/components/ui";
import type { ImportPhoto } from "@/domain/import";
import { formatCount, formatInteger } from "@/domain/text";

const SLOT_COUNT = 4;
const SLOT_CLASSES = "aspect-square w-[23%] rounded-lg";

/** The first photos of a card, and the number of those that do not fit. */
export function PhotoStrip({ photos }: { photos: readonly ImportPhoto[] }): ReactElement {
  const readablePhotos = photos.filter(({ isUnreadable }) => !isUnreadable);
  const unreadableCount = photos.length - readablePhotos.length;
  const shownPhotos = readablePhotos.length > SLOT_COUNT ? readablePhotos.slice(0, SLOT_COUNT - 1) : readablePhotos;
  const hiddenCount = readablePhotos.length - shownPhotos.length;
  return (
    <>
      {shownPhotos.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={formatCount(readablePhotos.length, "photo")}
          className="flex-row gap-1.5"
        >
          {shownPhotos.map(({ uri }, index) => (
            <LibraryImage key={index} uri={uri} className={SLOT_CLASSES} />
          ))}
          {hiddenCount > 0 && (
            <View className={`${SLOT_CLASSES} items-center justify-center bg-fill`}>
              <AppText variant="label" maxFontSizeMultiplier={1.3}>
                +{formatInteger(hiddenCount)}
              </AppText>
            </View>
          )}
        </View>
      )}
      {unreadableCount > 0 && (
        <AppText variant="detail" color="muted">
          {formatCount(unreadableCount, "photo")} could not be opened and will be left out.
        </AppText>
      )}
    </>
  );
}
