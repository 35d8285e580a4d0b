import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "@/hooks/use-photo-uri";
import type { PhotoSize } from "@/services/photos/photo-file-name";
import { mergeClassNames } from "@/utils/class-names";

interface PhotoImageProps {
  photoId: string | undefined;
  /** Sets the size and the corner radius. */
  className: string;
  size?: PhotoSize;
  contentFit?: "cover" | "contain";
}

function HeadstoneSilhouette(): ReactElement {
  return (
    <View className="aspect-square h-1/2 max-h-32 items-center">
      <View className="w-[68%] flex-1 rounded-t-[999px] bg-muted opacity-60" />
      <View className="mt-px h-[10%] w-[92%] rounded-sm bg-muted opacity-40" />
    </View>
  );
}

/** A stored photo, or a headstone silhouette when there is none. It is decorative: label the enclosing control. */
export function PhotoImage({
  photoId,
  className,
  size = "thumbnail",
  contentFit = "cover",
}: PhotoImageProps): ReactElement {
  const thumbnailUri = usePhotoUri(photoId, "thumbnail");
  const uri = usePhotoUri(size === "full" ? photoId : undefined, "full") ?? thumbnailUri;
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        "pointer-events-none items-center justify-center overflow-hidden",
        contentFit === "cover" && "bg-fill",
        className,
      )}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={photoId}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <HeadstoneSilhouette />
      )}
    </View>
  );
}
