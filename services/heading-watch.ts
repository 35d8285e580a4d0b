import type { Compass } from "./device/compass";

const FIRST_READING_TIMEOUT_MS = 4000;

/** Reports each heading, or `null` when the compass is unavailable. Returns the function that stops the watch. */
export function startHeadingWatch(compass: Compass, onHeading: (headingDegrees: number | null) => void): () => void {
  let isStopped = false;
  // Only the first reading has a timeout, because a phone that is held still reports nothing.
  const timeout = setTimeout(reportUnavailable, FIRST_READING_TIMEOUT_MS);

  function reportHeading(headingDegrees: number | null): void {
    clearTimeout(timeout);
    if (!isStopped) {
      onHeading(headingDegrees);
    }
  }

  function reportUnavailable(): void {
    reportHeading(null);
  }

  const pendingSubscription = compass.watchHeading(reportHeading, reportUnavailable).catch(reportUnavailable);
  return () => {
    isStopped = true;
    clearTimeout(timeout);
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}
