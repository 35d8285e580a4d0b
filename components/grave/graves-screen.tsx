import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { EmptyTabView } from "@/components/shell/empty-tab-view";
import { Button, Chip, IconButton, Screen, TabHeader } from "@/components/ui";
import { formatCount, formatInteger, joinDetails } from "@/domain/text";
import { useDevices } from "@/hooks/use-app-services";
import { useCemeteriesWithGraves } from "@/hooks/use-cemeteries";
import { usePosition } from "@/hooks/use-position";
import { useTable } from "@/hooks/use-records";
import { GravesList } from "./graves-list";
import { GravesMap } from "./graves-map";

const openNewGrave = (): void => router.push("/grave/new");
const openImport = (): void => router.push("/import");

function EmptyGravesView(): ReactElement {
  return (
    <EmptyTabView
      tabTitle="Graves"
      icon="pin"
      title="No graves yet"
      message="Record a grave where it stands, or start from headstone photos you already have."
    >
      <Button label="Add grave" icon="add" onPress={openNewGrave} />
      <Button label="Import" icon="photos" variant="secondary" onPress={openImport} />
    </EmptyTabView>
  );
}

function GravesBrowser(): ReactElement {
  const hasMap = useDevices().MapView !== null;
  const [isMapShown, setIsMapShown] = useState(hasMap);
  const [headerHeight, setHeaderHeight] = useState(0);
  const graveCount = useTable("graves").size;
  const cemeteries = useCemeteriesWithGraves();
  const position = usePosition();
  const addButton = <IconButton icon="add" label="Add grave" variant="primary" size="large" onPress={openNewGrave} />;
  const countText = `${formatInteger(graveCount)} in ${formatCount(cemeteries.length, "cemetery", "cemeteries")}`;

  return (
    <>
      <View
        className={isMapShown ? "z-10 bg-map-ground/85" : undefined}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height || headerHeight)}
      >
        <TabHeader
          title="Graves"
          subtitle={joinDetails(countText, !hasMap && "The map is unavailable")}
          actions={
            <>
              <Chip label="Import" icon="photos" onPress={openImport} />
              {hasMap && (
                <IconButton
                  icon={isMapShown ? "list" : "map"}
                  label={isMapShown ? "Show list" : "Show map"}
                  className="border border-border"
                  onPress={() => setIsMapShown(!isMapShown)}
                />
              )}
            </>
          }
        />
      </View>
      {/* The map stays mounted while the list is shown, so it keeps its camera and its selection. */}
      {hasMap && (
        <View className={isMapShown ? "absolute inset-0" : "hidden"}>
          <GravesMap cemeteries={cemeteries} position={position} topInset={headerHeight} addButton={addButton} />
        </View>
      )}
      {!isMapShown && <GravesList origin={position.lastKnownFix} addButton={addButton} />}
    </>
  );
}

export function GravesScreen(): ReactElement {
  const hasGraves = useTable("graves").size > 0;
  return <Screen>{hasGraves ? <GravesBrowser /> : <EmptyGravesView />}</Screen>;
}
