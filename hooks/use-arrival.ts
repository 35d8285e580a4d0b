import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { formatDistance, getDistanceM, type PositionFix } from "@/domain/geo";
import { isWithinArrivalRadius } from "@/domain/guidance";
import type { Grave } from "@/domain/records";
import { requestConfirmation } from "@/store/dialog-store";
import { type PositionState, usePosition } from "./use-position";

export interface Arrival {
  position: PositionState;
  isInRange: boolean;
  /** Out of range, asks for confirmation first. */
  markArrived(): Promise<void>;
}

function confirmArrival(fix: PositionFix | null, grave: Grave): Promise<boolean> {
  return requestConfirmation({
    title: "Are you at the grave?",
    message: fix
      ? `Your phone places you ${formatDistance(getDistanceM(fix, grave))} from its pin.`
      : "Your phone cannot tell where you are.",
    confirmLabel: "Mark as visited",
  });
}

/** Tracks the user's approach to `grave`. */
export function useArrival(grave: Grave, saveVisit: (visitedAt: string) => Promise<void>): Arrival {
  const position = usePosition(0);
  const isInRange = isWithinArrivalRadius(position.fix, grave);

  async function markArrived(): Promise<void> {
    if (isInRange || (await confirmArrival(position.fix, grave))) {
      await saveVisit(new Date().toISOString());
      void notificationAsync(NotificationFeedbackType.Success);
    }
  }

  return { position, isInRange, markArrived };
}
