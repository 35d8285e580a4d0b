import { FlashList } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Icon, LoadingView, Notice, PressTarget, StatusView } from "@/components/ui";
import { useDevices } from "@/hooks/use-app-services";
import { usePhotoLibrary } from "@/hooks/use-photo-library";
import type { LibraryAsset } from "@/services/device/photo-library";
import { mergeClassNames } from "@/utils/class-names";
import { PermissionDeniedView } from "./permission-denied-view";

interface LibraryTileProps {
  asset: LibraryAsset;
  isSelected: boolean;
  onPress: () => void;
}

function LibraryTile({ asset, isSelected, onPress }: LibraryTileProps): ReactElement {
  const label =
    asset.takenAtMs === null ? "Undated photo" : `Photo from ${format(asset.takenAtMs, "d MMMM yyyy, HH:mm")}`;
  return (
    <PressTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      className="m-0.5 aspect-square overflow-hidden rounded-lg bg-fill"
      onPress={onPress}
    >
      <Image
        source={{ uri: asset.uri }}
        accessibilityLabel=""
        recyclingKey={asset.id}
        style={StyleSheet.absoluteFill}
      />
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

interface LibraryGridProps {
  selectedAssets: readonly LibraryAsset[];
  onChange: (selectedAssets: LibraryAsset[]) => void;
}

/** A paged multi-select grid. The system picker is not used because Android's removes GPS data. */
export function LibraryGrid({ selectedAssets, onChange }: LibraryGridProps): ReactElement {
  const { photoLibrary } = useDevices();
  const { permission, assets, hasError, loadNextPage, reloadAssets } = usePhotoLibrary();
  const selectedIds = new Set(selectedAssets.map((asset) => asset.id));

  function toggleAsset(asset: LibraryAsset): void {
    onChange(
      selectedIds.has(asset.id) ? selectedAssets.filter(({ id }) => id !== asset.id) : [...selectedAssets, asset],
    );
  }

  if (permission === "denied") {
    return (
      <PermissionDeniedView
        title="Photo access is off"
        message="To choose photos you already have, allow Candlewalk to see your photos in Settings."
      />
    );
  }
  if (hasError) {
    return (
      <StatusView icon="warning" title="Your photos did not load" message="Your phone did not answer.">
        <Button label="Try again" onPress={reloadAssets} />
      </StatusView>
    );
  }
  if (!assets) {
    return <LoadingView label="Opening your photos" />;
  }
  return (
    <View className="flex-1 gap-3">
      {permission === "limited" && (
        <Notice
          title="Only the photos you allowed are shown"
          action={{ label: "Allow more photos", onPress: () => photoLibrary.editLimitedSelection().then(reloadAssets) }}
        />
      )}
      <FlashList
        data={assets}
        numColumns={3}
        keyExtractor={(asset) => asset.id}
        renderItem={({ item }) => (
          <LibraryTile asset={item} isSelected={selectedIds.has(item.id)} onPress={() => toggleAsset(item)} />
        )}
        ListEmptyComponent={
          <StatusView icon="photos" title="No photos here" message="Photos in your phone's library will appear here." />
        }
        onEndReached={loadNextPage}
      />
    </View>
  );
}
