import type { Coordinates } from "@/domain/geo";

export interface OfflinePackRegion {
  name: string;
  southWest: Coordinates;
  northEast: Coordinates;
}

export interface OfflineMaps {
  listPacks(): Promise<{ name: string; isComplete: boolean }[]>;
  /** Resolves when the pack is complete. */
  downloadPack(region: OfflinePackRegion): Promise<void>;
  deletePack(name: string): Promise<void>;
}
