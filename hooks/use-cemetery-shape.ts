import { createCircles } from "@/domain/map/shapes";
import type { Cemetery } from "@/domain/records";
import type { MapShape } from "@/services/device/map";
import { useColorToken } from "./use-color-token";

export function useCemeteryShape(cemeteries: readonly Pick<Cemetery, "lat" | "lng" | "radiusM">[]): MapShape {
  const color = useColorToken("accent");
  return {
    id: "cemeteries",
    geometry: createCircles(cemeteries),
    color,
    fillOpacity: 0.06,
    lineOpacity: 0.45,
    lineWidth: 1,
    lineDash: [4, 4],
  };
}
