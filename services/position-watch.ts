import { isValidPosition, type PositionFix } from "@/domain/geo";
import type { LocationProvider, Subscription } from "./device/location";

const FIX_TIMEOUT_MS = 15_000;

/** "unavailable" means that location services are off or no fix arrived within the timeout. */
export type LocationStatus = "searching" | "precise" | "approximate" | "denied" | "unavailable";

/** Requests the permission if it was never asked for. Returns the function that stops the watch. */
export function startPositionWatch(
  location: LocationProvider,
  onFix: (fix: PositionFix) => void,
  onStatus: (status: LocationStatus) => void,
): () => void {
  let isStopped = false;
  let subscription: Subscription | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeout);
    timeout = setTimeout(() => onStatus("unavailable"), FIX_TIMEOUT_MS);
  }

  function stopWatch(): void {
    isStopped = true;
    clearTimeout(timeout);
    subscription?.remove();
  }

  async function subscribeToFixes(): Promise<void> {
    const currentPermission = await location.getPermission();
    const permission = currentPermission === "undetermined" ? await location.requestPermission() : currentPermission;
    if (isStopped) {
      return;
    }
    if (permission === "denied" || permission === "undetermined") {
      onStatus("denied");
      return;
    }
    restartTimeout();
    subscription = await location.watchPosition((fix) => {
      if (!isStopped && isValidPosition(fix)) {
        // Approximate fixes arrive minutes apart, so their silence is not a lost signal.
        if (permission === "precise") {
          restartTimeout();
        } else {
          clearTimeout(timeout);
        }
        onStatus(permission);
        onFix(fix);
      }
    });
    if (isStopped) {
      stopWatch();
    }
  }

  subscribeToFixes().catch(() => onStatus("unavailable"));
  return stopWatch;
}
