import { getNextTimer } from "@/domain/favor";
import { type Database, selectTimestamp } from "../postgres/connection";
import type { FavorDetails, FavorRepository, NearbyCandidate, StoredFavor } from "./repository";

const FAVOR_COLUMN = `json_build_object(
  'id', favors.id,
  'requesterId', favors.requester_id,
  'helperId', favors.helper_id,
  'graveId', favors.grave_id,
  'idempotencyKey', favors.idempotency_key,
  'type', favors.type,
  'message', favors.message,
  'status', favors.status,
  'statusChangedAt', ${selectTimestamp("favors.status_changed_at")},
  'deadline', ${selectTimestamp("favors.deadline")},
  'proofPhotoIds', favors.proof_photo_ids,
  'proofNote', favors.proof_note,
  'createdAt', ${selectTimestamp("favors.created_at")}
) AS favor`;

const JOIN_GRAVE = `JOIN graves
  ON graves.owner_id = favors.requester_id AND graves.id = favors.grave_id AND graves.deleted_at IS NULL`;

const JOIN_CEMETERY = `JOIN cemeteries
  ON cemeteries.owner_id = graves.owner_id AND cemeteries.id = graves.cemetery_id AND cemeteries.deleted_at IS NULL`;

const GRAVE_LOCATION_FIELDS = `
  'lat', graves.lat,
  'lng', graves.lng,
  'cemetery', CASE WHEN cemeteries.id IS NOT NULL THEN
    json_build_object('lat', cemeteries.lat, 'lng', cemeteries.lng, 'radiusM', cemeteries.radius_m)
  END`;

const BELONGS_TO_GRAVE = "owner_id = graves.owner_id AND grave_id = graves.id AND deleted_at IS NULL";

const SELECT_DETAILS = `
  SELECT ${FAVOR_COLUMN},
    (SELECT display_name FROM users WHERE id = favors.requester_id) AS "requesterName",
    (SELECT display_name FROM users WHERE id = favors.helper_id) AS "helperName",
    CASE WHEN graves.id IS NOT NULL THEN json_build_object(
      ${GRAVE_LOCATION_FIELDS},
      'cemeteryName', cemeteries.name,
      'plotNote', graves.plot_note,
      'coverPhotoId', (SELECT id FROM photos WHERE ${BELONGS_TO_GRAVE} ORDER BY sort_index, id LIMIT 1),
      'people', ARRAY(
        SELECT json_build_object('givenName', given_name, 'familyName', family_name)
        FROM people WHERE ${BELONGS_TO_GRAVE}
      )
    ) END AS grave
  FROM favors LEFT ${JOIN_GRAVE} LEFT ${JOIN_CEMETERY}
  WHERE favors.id = ANY($1) ORDER BY array_position($1, favors.id)`;

/** $1 and $2 bound the latitude, $3 is the central longitude, $4 the longitude delta, and $5 the current time. */
function selectNear(tableName: "graves" | "cemeteries"): string {
  return `
    SELECT favors.id, json_build_object(${GRAVE_LOCATION_FIELDS}) AS grave
    FROM favors ${JOIN_GRAVE} LEFT ${JOIN_CEMETERY}
    WHERE (favors.status = 'open' OR favors.due_at <= $5) AND favors.deadline > $5
      AND ${tableName}.lat BETWEEN $1 AND $2
      AND least(abs(${tableName}.lng - $3), 360 - abs(${tableName}.lng - $3)) <= $4`;
}

const SELECT_NEAR = `
  SELECT DISTINCT ON (id) id, grave FROM (${selectNear("graves")} UNION ALL ${selectNear("cemeteries")}) AS candidates`;

const UPSERT_FAVOR = `
  INSERT INTO favors (
    id, requester_id, grave_id, idempotency_key, type, message, deadline, created_at,
    helper_id, status, status_changed_at, due_at, proof_photo_ids, proof_note
  )
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
  ON CONFLICT (id) DO UPDATE SET
    helper_id = $9, status = $10, status_changed_at = $11, due_at = $12, proof_photo_ids = $13, proof_note = $14`;

export function createFavorRepository(database: Database): FavorRepository {
  async function selectFavors(clauses: string, value: string): Promise<StoredFavor[]> {
    const statement = `SELECT ${FAVOR_COLUMN} FROM favors ${clauses}`;
    const { rows } = await database.query<{ favor: StoredFavor }>(statement, [value]);
    return rows.map(({ favor }) => favor);
  }

  return {
    async save(favor) {
      await database.query(UPSERT_FAVOR, [
        favor.id,
        favor.requesterId,
        favor.graveId,
        favor.idempotencyKey,
        favor.type,
        favor.message,
        favor.deadline,
        favor.createdAt,
        favor.helperId,
        favor.status,
        favor.statusChangedAt,
        getNextTimer(favor)?.dueAt,
        favor.proofPhotoIds,
        favor.proofNote,
      ]);
    },
    lockById: async (id) => (await selectFavors("WHERE id = $1 FOR UPDATE", id)).at(0),
    // The fixed order keeps two users who help each other from deadlocking.
    lockByParty: (userId) => selectFavors("WHERE requester_id = $1 OR helper_id = $1 ORDER BY id FOR UPDATE", userId),
    lockNextDue: async (now) =>
      (await selectFavors("WHERE due_at <= $1 ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED", now)).at(0),
    async listDetails(ids) {
      const { rows } = await database.query<FavorDetails>(SELECT_DETAILS, [ids]);
      return rows;
    },
    async listIdsByParty(userId, limit) {
      const { rows } = await database.query<{ id: string }>(
        `SELECT id FROM favors WHERE requester_id = $1 OR helper_id = $1
         ORDER BY due_at IS NULL, status_changed_at DESC, id LIMIT $2`,
        [userId, limit],
      );
      return rows.map(({ id }) => id);
    },
    async listNear({ lat, lng }, latitudeDelta, longitudeDelta, now) {
      const values = [lat - latitudeDelta, lat + latitudeDelta, lng, longitudeDelta, now];
      const { rows } = await database.query<NearbyCandidate>(SELECT_NEAR, values);
      return rows;
    },
  };
}
