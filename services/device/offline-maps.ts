import type { Coordinates } from "@/domain/geo";

export interface OfflinePackRegion {
  name: string;
  southWest: Coordinates;
  northEast: Coordinates;
}

export interface OfflineMaps {
  listPacks(): Promise<{ name: string; isComplete: boolean }[]>;
  /** Replaces a pack of the same name. Resolves when the pack is complete, and rejects when it fails or stalls. */
  downloadPack(region: OfflinePackRegion): Promise<void>;
  deletePack(name: string): Promise<void>;
}
