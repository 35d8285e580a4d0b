import type { Database } from "../postgres/connection";
import type { ShareLinkRepository, ShareLinkRow } from "./repository";

const SELECT_ACTIVE_LINKS = `
  SELECT token, owner_id AS "ownerId", grave_id AS "graveId" FROM share_links WHERE revoked_at IS NULL`;

export function createShareLinkRepository(database: Database): ShareLinkRepository {
  async function findLink(condition: string, values: unknown[]): Promise<ShareLinkRow | undefined> {
    const { rows } = await database.query<ShareLinkRow>(`${SELECT_ACTIVE_LINKS} AND ${condition}`, values);
    return rows.at(0);
  }

  return {
    async insert({ token, ownerId, graveId }, now) {
      await database.query(
        `INSERT INTO share_links (token, owner_id, grave_id, created_at)
         VALUES ($1, $2, $3, $4)`,
        [token, ownerId, graveId, now],
      );
    },
    findByToken: (token) => findLink("token = $1", [token]),
    findByGrave: (ownerId, graveId) => findLink("owner_id = $1 AND grave_id = $2", [ownerId, graveId]),
    async revokeByGraves(ownerId, graveIds, now) {
      await database.query(
        "UPDATE share_links SET revoked_at = $3 WHERE owner_id = $1 AND grave_id = ANY($2) AND revoked_at IS NULL",
        [ownerId, graveIds, now],
      );
    },
  };
}
