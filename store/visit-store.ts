import { create } from "zustand";
import { getArrowDegrees } from "@/domain/guidance";

interface ArrowInputs {
  headingDegrees: number | null;
  bearingDegrees: number | null;
}

interface VisitState extends ArrowInputs {
  /** `null` until both inputs are known. */
  arrowDegrees: number | null;
}

/**
 * The sensor state of the visit on screen. It is outside React state so that a heading renders no screen. The visit's
 * progress is in the trip record, which survives a restart.
 */
export const useVisitStore = create<VisitState>(() => ({
  headingDegrees: null,
  bearingDegrees: null,
  arrowDegrees: null,
}));

export function updateArrow(inputs: Partial<ArrowInputs>): void {
  useVisitStore.setState((state) => {
    const { bearingDegrees, headingDegrees, arrowDegrees } = { ...state, ...inputs };
    const isKnown = bearingDegrees !== null && headingDegrees !== null;
    return { ...inputs, arrowDegrees: isKnown ? getArrowDegrees(bearingDegrees, headingDegrees, arrowDegrees) : null };
  });
}
