import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui";
import { getMetersPerPoint, getScaleDistanceM, type MapCamera } from "@/domain/map/viewport";

export function ScaleBar({ camera, bottomInset }: { camera: MapCamera; bottomInset: number }): ReactElement {
  const distanceM = getScaleDistanceM(camera);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-3 rounded-md bg-map-ground/70 p-1"
      style={{ bottom: bottomInset + 4 }}
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.4}>
        {distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`}
      </AppText>
      <View className="mt-0.5 h-0.5 bg-foreground" style={{ width: distanceM / getMetersPerPoint(camera) }} />
    </View>
  );
}
