import type { Coordinates } from "@/domain/geo";
import type { CemeterySuggestion } from "@/domain/grave";

export interface CemeteryCandidate extends CemeterySuggestion {
  isPublic: boolean;
  ownerId: string;
  isOwnerGuest: boolean;
}

export interface CemeteryRepository {
  /** Returns every user's cemeteries whose center differs from `center` by at most the given degrees. */
  listNear(center: Coordinates, latitudeDelta: number, longitudeDelta: number): Promise<CemeteryCandidate[]>;
}
