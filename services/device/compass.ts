import type { Subscription } from "./location";

export interface Compass {
  /**
   * Reports degrees clockwise from north, in the range [0, 360). A device without a compass rejects, calls
   * `onUnavailable`, or never delivers a first reading.
   */
  watchHeading(onHeading: (headingDegrees: number) => void, onUnavailable: () => void): Promise<Subscription>;
}
