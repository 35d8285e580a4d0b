import { getDistanceM, interpolatePosition, type PositionFix } from "../geo";
import { MAX_PIN_ACCURACY_M } from "../records";
import type { Pin } from "./grave-draft";

/** A pin less accurate than this gets a warning. */
export const MAX_GOOD_ACCURACY_M = 20;

const MAX_FIX_AGE_MS = 10_000;
const MAX_DELIVERY_JITTER_MS = 500;
/** GPS errors are correlated over minutes, so further fixes add the risk of drift but no precision. */
const MAX_AVERAGED_FIX_COUNT = 30;
/** A single distant fix is usually a reflected signal. */
const DEPARTURE_FIX_COUNT = 2;
const MAX_WALKING_SPEED_M_PER_S = 4;

export interface PinRefinement {
  readonly fixes: readonly PositionFix[];
  readonly consecutiveOutlierCount: number;
  /** A held pin ignores further fixes. */
  readonly isHeld: boolean;
  /** The last fix received, including an ignored one. */
  readonly lastArrival?: { timestampMs: number; ageMs: number };
}

export const INITIAL_PIN_REFINEMENT: PinRefinement = { fixes: [], consecutiveOutlierCount: 0, isHeld: false };

/** The inverse-variance weighted mean. Its accuracy is that of the best fix, because the errors are correlated. */
export function averageFixes(fixes: readonly PositionFix[]): Required<Pin> {
  let mean = { lat: fixes[0].lat, lng: fixes[0].lng };
  let totalWeight = 0;
  for (const fix of fixes) {
    const weight = 1 / Math.max(fix.accuracyM, 1) ** 2;
    totalWeight += weight;
    mean = interpolatePosition(mean, fix, weight / totalWeight);
  }
  return { ...mean, accuracyM: Math.min(MAX_PIN_ACCURACY_M, ...fixes.map((fix) => fix.accuracyM)) };
}

/** The first steps of a walk fall within the accuracy and were averaged in. This removes them again. */
function dropDepartureFixes(fixes: readonly PositionFix[], departureFix: PositionFix): readonly PositionFix[] {
  const lastStationaryIndex = fixes.findLastIndex(
    (fix, index) =>
      index === 0 || getDistanceM(fix, departureFix) >= getDistanceM(averageFixes(fixes.slice(0, index)), departureFix),
  );
  return fixes.slice(0, lastStationaryIndex + 1);
}

/** True when a much better fix is too far away to have been walked to, so the earlier fixes were wrong. */
function isCorrection(fixes: readonly PositionFix[], fix: PositionFix): boolean {
  const previousFix = fixes[fixes.length - 1];
  const speedMPerS = getDistanceM(previousFix, fix) / ((fix.timestampMs - previousFix.timestampMs) / 1000);
  return fixes.every(({ accuracyM }) => fix.accuracyM * 2 <= accuracyM) && speedMPerS > MAX_WALKING_SPEED_M_PER_S;
}

function addFix(refinement: PinRefinement, fix: PositionFix): PinRefinement {
  const { fixes } = refinement;
  const pin = fixes.length > 0 ? averageFixes(fixes) : fix;
  if (getDistanceM(pin, fix) <= Math.hypot(pin.accuracyM, fix.accuracyM)) {
    const nextFixes = [...fixes, fix].slice(-MAX_AVERAGED_FIX_COUNT);
    // Once the window is full, a good fix must not slide out of it in favor of poorer ones.
    const isSettled = nextFixes.length === MAX_AVERAGED_FIX_COUNT && nextFixes[0].accuracyM <= MAX_GOOD_ACCURACY_M;
    return { fixes: nextFixes, consecutiveOutlierCount: 0, isHeld: isSettled };
  }
  if (isCorrection(fixes, fix)) {
    return { ...INITIAL_PIN_REFINEMENT, fixes: [fix] };
  }
  const consecutiveOutlierCount = refinement.consecutiveOutlierCount + 1;
  return consecutiveOutlierCount < DEPARTURE_FIX_COUNT
    ? { fixes, consecutiveOutlierCount, isHeld: false }
    : { fixes: dropDepartureFixes(fixes, fix), consecutiveOutlierCount, isHeld: true };
}

export function refinePin(refinement: PinRefinement, fix: PositionFix, nowMs: number): PinRefinement {
  const { isHeld, lastArrival } = refinement;
  const { timestampMs } = fix;
  const ageMs = nowMs - timestampMs;
  // Fixes can carry satellite time. Successive fixes of the same age are live, and the device's clock is ahead.
  const isClockOffset =
    lastArrival !== undefined &&
    timestampMs > lastArrival.timestampMs &&
    Math.abs(ageMs - lastArrival.ageMs) <= MAX_DELIVERY_JITTER_MS;
  const isStale = ageMs > MAX_FIX_AGE_MS && !isClockOffset;
  return { ...(isHeld || isStale ? refinement : addFix(refinement, fix)), lastArrival: { timestampMs, ageMs } };
}
