import type { Coordinates } from "@/domain/geo";

export type LibraryPermission = "all" | "limited" | "denied";

export interface LibraryAsset {
  id: string;
  /** Readable by expo-image and expo-image-manipulator. On iOS it is a `ph://` URI, not a file. */
  uri: string;
  takenAtMs: number | null;
}

export interface PhotoLibrary {
  getPermission(): Promise<LibraryPermission>;
  requestPermission(): Promise<LibraryPermission>;
  /** Opens the system dialog that changes which photos a limited permission covers. It may resolve while the dialog is open. */
  editLimitedSelection(): Promise<void>;
  /** Calls `onChange` when photos become available or unavailable. Returns a function that unsubscribes. */
  watchAssets(onChange: () => void): () => void;
  /** Newest first. */
  listAssets(pageSize: number, cursor?: string): Promise<{ assets: LibraryAsset[]; nextCursor?: string }>;
  getPosition(assetId: string): Promise<Coordinates | null>;
}
