import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LocationNotice } from "@/components/map/location-notice";
import { Notice, PASS_THROUGH_STYLE, Screen, ScreenFooter, StackHeader } from "@/components/ui";
import { isWithinWalkingRange } from "@/domain/guidance";
import { useIsScreenVisible } from "@/hooks/use-app-status";
import { useCompass } from "@/hooks/use-compass";
import type { PositionState } from "@/hooks/use-position";
import { openMapsApp } from "@/services/maps-app";
import { DirectionReadout } from "./direction-readout";
import { GuidanceMap, type GuidanceMapProps } from "./guidance-map";

/** The part of the header's height that the map's own fit padding does not cover. */
const HEADER_INSET = 40;

interface GuidanceViewProps extends GuidanceMapProps {
  title: string;
  /** From `usePosition(0)`. The caller owns it because its buttons depend on it too. */
  position: PositionState;
  /** The card that identifies the grave. */
  children: ReactNode;
  footer?: ReactNode;
  headerActions?: ReactNode;
}

function KeepAwake(): null {
  // Android rejects the deactivation when the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A whole screen that leads to `target`. It reads no record, so the target can be another user's grave. */
export function GuidanceView({
  title,
  position,
  children,
  footer,
  headerActions,
  target,
  stops,
}: GuidanceViewProps): ReactElement {
  const { fix, status } = position;
  const { top } = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const compass = useCompass(target, position);

  return (
    <Screen>
      {isVisible && <KeepAwake />}
      <View className="min-h-[34%] grow">
        <View className="z-10 bg-map-ground/85" style={PASS_THROUGH_STYLE}>
          <StackHeader title={title} actions={headerActions} />
        </View>
        <GuidanceMap target={target} stops={stops} fix={fix} topInset={top + HEADER_INSET} />
      </View>
      <ScrollView style={{ flexGrow: 0 }} contentContainerClassName="gap-3 px-4 pt-3">
        {(fix || status === "searching") && (
          <DirectionReadout fix={fix} target={target} hasCompass={compass.isAvailable} />
        )}
        <LocationNotice status={status} fallback="Use the map and the plot note to find the grave." />
        {fix && !isWithinWalkingRange(fix, target) && (
          <Notice
            icon="map"
            title="You are far from this grave"
            action={{ label: "Open in Maps", onPress: () => openMapsApp(target) }}
          />
        )}
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}
