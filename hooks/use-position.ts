import { useEffect, useEffectEvent, useState } from "react";
import { getDistanceM, type PositionFix } from "@/domain/geo";
import { type LocationStatus, startPositionWatch } from "@/services/position-watch";
import { useDevices } from "./use-app-services";
import { useIsScreenVisible } from "./use-app-status";

/** Calls `onFix` for each fix while the screen is visible. A fix causes no render by itself. */
export function usePositionWatch(onFix: (fix: PositionFix) => void, isEnabled = true): LocationStatus {
  const { location } = useDevices();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<LocationStatus>("searching");
  const handleFix = useEffectEvent(onFix);

  useEffect(() => {
    if (!isVisible || !isEnabled) {
      return undefined;
    }
    const stopWatch = startPositionWatch(location, (fix) => handleFix(fix), setStatus);
    return () => {
      stopWatch();
      // The user can move while the watch is stopped, so its last fix is no longer their position.
      setStatus("searching");
    };
  }, [isEnabled, isVisible, location]);
  return status;
}

export interface PositionState {
  fix: PositionFix | null;
  /** Kept while there is no current fix, so that a list sorted by distance does not reorder. */
  lastKnownFix: PositionFix | null;
  status: LocationStatus;
}

/** Re-renders the caller when the position or its accuracy changes by at least `minChangeM`. */
export function usePosition(minChangeM = 3): PositionState {
  const [fix, setFix] = useState<PositionFix | null>(null);
  const status = usePositionWatch((nextFix) => {
    if (!fix || Math.max(getDistanceM(fix, nextFix), Math.abs(fix.accuracyM - nextFix.accuracyM)) >= minChangeM) {
      setFix(nextFix);
    }
  });
  return { fix: status === "precise" || status === "approximate" ? fix : null, lastKnownFix: fix, status };
}
