import { format } from "date-fns/format";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, PressTarget } from "@/components/ui";
import { joinDetails } from "@/domain/text";
import type { LibraryAsset } from "@/services/device/photo-library";
import { mergeClassNames } from "@/utils/class-names";

export const TILE_COLUMN_COUNT = 3;

interface LibraryImageProps {
  uri: string;
  /** Sets the size and the corner radius. */
  className: string;
  contentFit?: "cover" | "contain";
}

/** A photo that is still in the library. It is decorative: label the enclosing control. */
export function LibraryImage({ uri, className, contentFit }: LibraryImageProps): ReactElement {
  return (
    <View aria-hidden className={mergeClassNames("pointer-events-none overflow-hidden bg-fill", className)}>
      <Image source={{ uri }} recyclingKey={uri} contentFit={contentFit} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function formatPhotoTime(takenAtMs: number | null): string {
  return takenAtMs === null ? "No date" : format(takenAtMs, "d MMMM yyyy, HH:mm");
}

interface LibraryTileProps {
  photo: Pick<LibraryAsset, "uri" | "takenAtMs">;
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function LibraryTile({ photo, caption, isSelected, onPress }: LibraryTileProps): ReactElement {
  const label = photo.takenAtMs === null ? "Undated photo" : `Photo from ${formatPhotoTime(photo.takenAtMs)}`;
  return (
    <PressTarget
      role="checkbox"
      aria-label={joinDetails(label, caption)}
      aria-checked={isSelected}
      className="m-0.5"
      onPress={onPress}
    >
      <LibraryImage uri={photo.uri} className="aspect-square rounded-lg" />
      {caption ? (
        <View className="absolute top-1.5 left-1.5 max-w-[88%] rounded-md bg-card px-1.5 py-0.5">
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        </View>
      ) : null}
      <View
        className={mergeClassNames(
          "absolute right-1.5 bottom-1.5 size-7 items-center justify-center rounded-full border-2 border-white",
          isSelected ? "bg-accent" : "bg-black/30",
        )}
      >
        {isSelected && <Icon name="check" size={16} color="on-accent" />}
      </View>
    </PressTarget>
  );
}
