import type { Database } from "../postgres/connection";
import type { CemeteryCandidate, CemeteryRepository } from "./repository";

export function createCemeteryRepository(database: Database): CemeteryRepository {
  return {
    async listNear({ lat, lng }, latitudeDelta, longitudeDelta) {
      const { rows } = await database.query<CemeteryCandidate>(
        `SELECT name, lat, lng, radius_m AS "radiusM", is_public AS "isPublic",
                owner_id AS "ownerId", is_guest AS "isOwnerGuest"
         FROM cemeteries JOIN users ON users.id = owner_id
         WHERE deleted_at IS NULL AND lat BETWEEN $1 AND $2 AND least(abs(lng - $3), 360 - abs(lng - $3)) <= $4`,
        [lat - latitudeDelta, lat + latitudeDelta, lng, longitudeDelta],
      );
      return rows;
    },
  };
}
