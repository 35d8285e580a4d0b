import { useEffect, useState } from "react";
import { type Coordinates, getBearingDegrees } from "@/domain/geo";
import { startHeadingWatch } from "@/services/heading-watch";
import { updateArrow } from "@/store/visit-store";
import { useDevices } from "./use-app-services";
import { useIsScreenVisible } from "./use-app-status";
import type { PositionState } from "./use-position";

/** Keeps the visit store's arrow pointed at `target` while the screen is visible. */
export function useCompass(target: Coordinates, { fix, status }: PositionState): { isAvailable: boolean } {
  const { compass } = useDevices();
  const isVisible = useIsScreenVisible();
  const [isAvailable, setIsAvailable] = useState(true);
  const bearingDegrees = fix && getBearingDegrees(fix, target);
  // On Android, a watch that starts before the location permission is granted never reports.
  const hasPermission = status !== "searching" && status !== "denied";

  useEffect(() => {
    if (isVisible) {
      updateArrow({ bearingDegrees });
    }
  }, [bearingDegrees, isVisible]);

  useEffect(() => {
    if (!isVisible || !hasPermission) {
      return undefined;
    }
    const stopWatch = startHeadingWatch(compass, (headingDegrees) => {
      updateArrow({ headingDegrees });
      setIsAvailable(headingDegrees !== null);
    });
    return () => {
      stopWatch();
      updateArrow({ headingDegrees: null });
    };
  }, [compass, hasPermission, isVisible]);

  return { isAvailable };
}
