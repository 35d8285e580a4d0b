import type { PositionFix } from "@/domain/geo";

export type LocationPermission = "precise" | "approximate" | "denied" | "undetermined";

export interface Subscription {
  remove(): void;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when the system's location services are off. */
  watchPosition(onFix: (fix: PositionFix) => void): Promise<Subscription>;
}
