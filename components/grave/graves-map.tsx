import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { BasemapButton } from "@/components/map/basemap-button";
import { LocationNotice } from "@/components/map/location-notice";
import { MapPanel, type MapPanelHandle } from "@/components/map/map-panel";
import { IconButton, PASS_THROUGH_STYLE, RowGroup } from "@/components/ui";
import { offsetPosition } from "@/domain/geo";
import { indexPinClusters, type PinCluster } from "@/domain/map/clusters";
import { getMetersPerPoint, isInViewport, type Viewport } from "@/domain/map/viewport";
import type { Cemetery, Grave } from "@/domain/records";
import { useIsScreenVisible } from "@/hooks/use-app-status";
import { useCemeteryShape } from "@/hooks/use-cemetery-shape";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import type { PositionState } from "@/hooks/use-position";
import { useTable } from "@/hooks/use-records";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import type { MapMarker } from "@/services/device/map";
import { ClusterPin, GravePin, MapLabel } from "./grave-markers";
import { NearbyGraveRow } from "./nearby-grave-row";

const MIN_LABELLED_RADIUS_POINTS = 80;
const LABEL_INSET_POINTS = 18;

function createCemeteryLabels(cemeteries: readonly Cemetery[], viewport: Viewport): MapMarker[] {
  const metersPerPoint = getMetersPerPoint(viewport);
  return cemeteries
    .filter(({ radiusM }) => radiusM / metersPerPoint >= MIN_LABELLED_RADIUS_POINTS)
    .map((cemetery) => ({
      id: cemetery.id,
      position: offsetPosition(cemetery, 0, cemetery.radiusM - LABEL_INSET_POINTS * metersPerPoint),
      element: <MapLabel text={cemetery.name} className="max-w-48" />,
      isPassive: true,
    }))
    .filter(({ position }) => isInViewport(position, viewport));
}

interface GravesMapProps {
  cemeteries: readonly Cemetery[];
  position: PositionState;
  topInset: number;
  addButton: ReactNode;
}

export function GravesMap({
  cemeteries,
  position: { fix, status },
  topInset,
  addButton,
}: GravesMapProps): ReactElement {
  const graves = useTable("graves");
  const getSummary = useGraveSummarizer();
  const tabBarInset = useTabBarInset();
  const cemeteryShape = useCemeteryShape(cemeteries);
  const isVisible = useIsScreenVisible();
  const mapRef = useRef<MapPanelHandle>(null);
  const fittedCountRef = useRef(graves.size);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [previewHeight, setPreviewHeight] = useState(0);
  const [hasRequestedLocation, setHasRequestedLocation] = useState(false);
  const getClusters = useMemo(() => indexPinClusters(graves.list()), [graves]);
  const selectedGraves = selectedIds.flatMap((id) => graves.get(id) ?? []);

  // A grave that was added, imported or synced can lie outside the current view.
  useEffect(() => {
    if (isVisible && graves.size > fittedCountRef.current) {
      mapRef.current?.fitPositions(graves.list().slice(fittedCountRef.current));
    }
    if (isVisible || graves.size < fittedCountRef.current) {
      fittedCountRef.current = graves.size;
    }
  }, [graves, isVisible]);

  function selectCluster(cluster: PinCluster<Grave>): void {
    const zoom = cluster.getExpansionZoom();
    if (zoom === null) {
      setSelectedIds(cluster.listItems().map((grave) => grave.id));
    } else {
      mapRef.current?.moveCamera({ center: cluster.position, zoom });
    }
  }

  function createPinMarker(cluster: PinCluster<Grave>): MapMarker {
    const { id, position, count } = cluster;
    const onPress = (): void => selectCluster(cluster);
    const element =
      count > 1 ? (
        <ClusterPin count={count} onPress={onPress} />
      ) : (
        <GravePin
          summary={getSummary(cluster.listItems()[0])}
          isSelected={selectedIds.includes(id)}
          onPress={onPress}
        />
      );
    return { id, position, element };
  }

  function showUserPosition(): void {
    setHasRequestedLocation(true);
    if (fix) {
      mapRef.current?.fitPositions([fix]);
    }
  }

  function clearSelection(): void {
    setSelectedIds([]);
    setHasRequestedLocation(false);
  }

  return (
    <>
      <MapPanel
        ref={mapRef}
        className="absolute inset-0"
        initialPositions={graves.list()}
        topInset={topInset}
        bottomInset={tabBarInset + previewHeight}
        userFix={fix}
        shapes={[cemeteryShape]}
        getMarkers={(viewport) => [
          ...createCemeteryLabels(cemeteries, viewport),
          ...getClusters(viewport).map(createPinMarker),
        ]}
        onPress={clearSelection}
      />
      <View className="absolute right-4" style={{ top: topInset + 12 }}>
        <BasemapButton />
      </View>
      <View className="absolute inset-x-4" style={[PASS_THROUGH_STYLE, { bottom: tabBarInset }]}>
        <View className="flex-row items-center gap-2 self-end">
          <IconButton icon="fit" label="Show all graves" onPress={() => mapRef.current?.fitPositions(graves.list())} />
          <IconButton icon="locate" label="Show my position" onPress={showUserPosition} />
          {addButton}
        </View>
        <View onLayout={(event) => setPreviewHeight(event.nativeEvent.layout.height)} className="gap-2 pt-2">
          {hasRequestedLocation && (
            <LocationNotice status={status} fallback="The map cannot show exactly where you are." />
          )}
          {selectedGraves.length > 0 && (
            <ScrollView className="max-h-60 rounded-2xl">
              <RowGroup>
                {selectedGraves.map((grave) => (
                  <NearbyGraveRow key={grave.id} grave={grave} origin={fix} />
                ))}
              </RowGroup>
            </ScrollView>
          )}
        </View>
      </View>
    </>
  );
}
