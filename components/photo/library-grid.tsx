import { chunk, differenceBy, groupBy, unionBy } from "es-toolkit";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { AppText, Button, LoadingView, Notice, StatusView, VirtualList } from "@/components/ui";
import { formatLocalDate } from "@/domain/trip";
import { useDevices } from "@/hooks/use-app-services";
import { usePhotoLibrary } from "@/hooks/use-photo-library";
import type { LibraryAsset } from "@/services/device/photo-library";
import { LibraryTile, TILE_COLUMN_COUNT } from "./library-tile";
import { PermissionDeniedView } from "./permission-denied-view";

/** A heading has all loaded assets of its day. */
interface GridRow {
  type: "heading" | "tiles";
  assets: LibraryAsset[];
}

const getAssetId = (asset: LibraryAsset): string => asset.id;

function getDayKey({ takenAtMs }: LibraryAsset): string {
  return takenAtMs === null ? "undated" : new Date(takenAtMs).toDateString();
}

function createGridRows(assets: readonly LibraryAsset[]): GridRow[] {
  return Object.values(groupBy(assets, getDayKey)).flatMap((dayAssets): GridRow[] => [
    { type: "heading", assets: dayAssets },
    ...chunk(dayAssets, TILE_COLUMN_COUNT).map((rowAssets): GridRow => ({ type: "tiles", assets: rowAssets })),
  ]);
}

interface DayHeadingProps {
  takenAtMs: number | null;
  isSelected: boolean;
  onToggle: () => unknown;
}

function DayHeading({ takenAtMs, isSelected, onToggle }: DayHeadingProps): ReactElement {
  const title = takenAtMs === null ? "No date" : formatLocalDate(takenAtMs);
  const actionLabel = isSelected ? "Clear" : "Select all";
  return (
    <View className="flex-row items-center pl-1">
      <AppText role="heading" aria-level={2} variant="label" className="flex-1">
        {title}
      </AppText>
      <Button
        label={actionLabel}
        aria-label={`${actionLabel}: ${title}`}
        variant="plain"
        size="small"
        className="min-w-11 px-1"
        onPress={onToggle}
      />
    </View>
  );
}

interface LibraryGridProps {
  selectedAssets: readonly LibraryAsset[];
  isImported?: (asset: LibraryAsset) => boolean;
  onChange: (selectedAssets: LibraryAsset[]) => void;
}

/** A paged multi-select grid. The system picker is not used because Android's removes GPS data. */
export function LibraryGrid({ selectedAssets, isImported, onChange }: LibraryGridProps): ReactElement {
  const { photoLibrary } = useDevices();
  const { permission, assets, hasError, loadNextPage, loadMatchingAssets, reloadAssets } = usePhotoLibrary();
  const rows = useMemo(() => createGridRows(assets ?? []), [assets]);
  const selectedIds = new Set(selectedAssets.map(getAssetId));
  const isSelected = (asset: LibraryAsset): boolean => selectedIds.has(asset.id);

  function toggleAssets(toggledAssets: readonly LibraryAsset[]): void {
    onChange(
      toggledAssets.every(isSelected)
        ? differenceBy(selectedAssets, toggledAssets, getAssetId)
        : unionBy(selectedAssets, toggledAssets, getAssetId),
    );
  }

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === "heading") {
      const dayKey = getDayKey(row.assets[0]);
      return (
        <DayHeading
          takenAtMs={row.assets[0].takenAtMs}
          isSelected={row.assets.every(isSelected)}
          onToggle={() => loadMatchingAssets((asset) => getDayKey(asset) === dayKey).then(toggleAssets)}
        />
      );
    }
    return (
      <View className="flex-row">
        {row.assets.map((asset, columnIndex) => (
          <View key={columnIndex} style={{ width: `${100 / TILE_COLUMN_COUNT}%` }}>
            <LibraryTile
              photo={asset}
              caption={isImported?.(asset) ? "Imported" : undefined}
              isSelected={isSelected(asset)}
              onPress={() => toggleAssets([asset])}
            />
          </View>
        ))}
      </View>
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
      <VirtualList
        data={rows}
        keyExtractor={(row) => `${row.type} ${row.assets[0].id}`}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListEmptyComponent={
          <StatusView icon="photos" title="No photos here" message="Photos in your phone's library will appear here." />
        }
        onEndReached={loadNextPage}
      />
    </View>
  );
}
