import type { PositionFix } from "@/domain/geo";

export type LocationPermission = "precise" | "approximate" | "denied" | "undetermined";

export interface Subscription {
  remove(): void;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** While the system's location services are off, it rejects or reports no fix. */
  watchPosition(onFix: (fix: PositionFix) => void): Promise<Subscription>;
}
