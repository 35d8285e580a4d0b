import { create } from "zustand";
import { persist } from "zustand/middleware";
import { type Coordinates, getBearingDegrees, getDistanceM, interpolatePosition } from "@/domain/geo";
import { DEFAULT_SIMULATOR_STATE, SIMULATOR_STORAGE_KEY } from "./simulator-state";

const WALK_STEP_M = 2;
const WALK_STEP_INTERVAL_MS = 100;
const MAX_WALK_STEP_COUNT = 80;

export const useSimulator = create(persist(() => DEFAULT_SIMULATOR_STATE, { name: SIMULATOR_STORAGE_KEY }));

let walkInterval: ReturnType<typeof setInterval> | undefined;

/** Turns toward `destination` and moves there in steps. */
export function walkToPosition(destination: Coordinates): void {
  clearInterval(walkInterval);
  const origin = useSimulator.getState().position;
  const stepCount = Math.min(Math.floor(getDistanceM(origin, destination) / WALK_STEP_M) + 1, MAX_WALK_STEP_COUNT);
  let stepIndex = 0;
  useSimulator.setState({ headingDegrees: Math.floor(getBearingDegrees(origin, destination)) });
  walkInterval = setInterval(() => {
    stepIndex += 1;
    useSimulator.setState({ position: interpolatePosition(origin, destination, stepIndex / stepCount) });
    if (stepIndex === stepCount) {
      clearInterval(walkInterval);
    }
  }, WALK_STEP_INTERVAL_MS);
}
