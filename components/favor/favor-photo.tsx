import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PhotoGallery } from "@/components/photo/photo-gallery";
import { PhotoImage } from "@/components/photo/photo-image";
import { AppText, Spinner } from "@/components/ui";
import type { Favor } from "@/domain/api/favors";
import { useFavorPhotoUri } from "@/hooks/use-favors";
import { mergeClassNames } from "@/utils/class-names";

/** The grave's cover photo, or a headstone silhouette. `className` sets the size and the corner radius. */
export function FavorThumbnail({ favor, className }: { favor: Favor; className: string }): ReactElement {
  const { data: uri } = useFavorPhotoUri(favor.id, favor.site?.photoId ?? null, "thumbnail");
  if (!uri) {
    return <PhotoImage photoId={undefined} className={className} />;
  }
  return (
    <View aria-hidden className={mergeClassNames("overflow-hidden", className)}>
      <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={{ flex: 1 }} />
    </View>
  );
}

interface FullPhotoProps {
  favorId: string;
  photoId: string;
  contentFit: "cover" | "contain";
}

function FullPhoto({ favorId, photoId, contentFit }: FullPhotoProps): ReactElement {
  const { data: uri, isError } = useFavorPhotoUri(favorId, photoId, "full");
  if (!uri) {
    return (
      <View className="flex-1 items-center justify-center p-4">
        {isError ? <AppText variant="detail">This photo could not be loaded.</AppText> : <Spinner />}
      </View>
    );
  }
  return (
    <View className="pointer-events-none flex-1">
      <Image source={{ uri }} accessibilityLabel="" contentFit={contentFit} cachePolicy="none" style={{ flex: 1 }} />
    </View>
  );
}

export function FavorGallery({ favorId, photoIds }: { favorId: string; photoIds: readonly string[] }): ReactElement {
  return (
    <PhotoGallery
      className="h-60 rounded-2xl"
      count={photoIds.length}
      renderPhoto={(index, contentFit) => (
        <FullPhoto favorId={favorId} photoId={photoIds[index]} contentFit={contentFit} />
      )}
    />
  );
}
