import { getNextTimer } from "@/domain/favor";
import { type Coordinates, getLongitudeSpan, METERS_PER_DEGREE } from "@/domain/geo";
import { type Database, selectTimestamp } from "../postgres/connection";
import type { FavorDetails, FavorRepository, StoredFavor } from "./repository";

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

const JOIN_CEMETERY = `JOIN cemeteries
  ON cemeteries.owner_id = graves.owner_id AND cemeteries.id = graves.cemetery_id AND cemeteries.deleted_at IS NULL`;

const BELONGS_TO_GRAVE = "owner_id = graves.owner_id AND grave_id = graves.id AND deleted_at IS NULL";

const SELECT_DETAILS = `
  SELECT ${FAVOR_COLUMN},
    (SELECT display_name FROM users WHERE id = favors.requester_id) AS "requesterName",
    (SELECT display_name FROM users WHERE id = favors.helper_id) AS "helperName",
    CASE WHEN graves.id IS NOT NULL THEN json_build_object(
      'lat', graves.lat,
      'lng', graves.lng,
      'cemetery', CASE WHEN cemeteries.id IS NOT NULL THEN
        json_build_object('lat', cemeteries.lat, 'lng', cemeteries.lng, 'radiusM', cemeteries.radius_m)
      END,
      'cemeteryName', cemeteries.name,
      'plotNote', graves.plot_note,
      'coverPhotoId', (SELECT id FROM photos WHERE ${BELONGS_TO_GRAVE} ORDER BY sort_index, id LIMIT 1),
      'people', ARRAY(
        SELECT json_build_object('givenName', given_name, 'familyName', family_name)
        FROM people WHERE ${BELONGS_TO_GRAVE}
      )
    ) END AS grave
  FROM favors
  LEFT JOIN graves ON graves.owner_id = requester_id AND graves.id = favors.grave_id AND graves.deleted_at IS NULL
  LEFT ${JOIN_CEMETERY}
  WHERE favors.id = ANY($1) ORDER BY array_position($1, favors.id)`;

/** The distance from the position ($1, $2) in degrees of latitude. Planar, which is within a meter at 1 km. */
function selectDistance(tableName: string): string {
  const longitudeDelta = `least(abs(${tableName}.lng - $2), 360 - abs(${tableName}.lng - $2))`;
  return `(point(${tableName}.lat, ${longitudeDelta} * cosd($1)) <-> point($1, 0))`;
}

/** $3 is the range in degrees of latitude. The bounding box, with longitudes $7 to $8, is for the query planner. */
function selectIsInRange(tableName: string): string {
  return `${tableName}.lat BETWEEN $1::float8 - $3 AND $1::float8 + $3 AND ${tableName}.lng BETWEEN $7 AND $8
    AND ${selectDistance(tableName)} <= $3`;
}

/** Returns every longitude when the range crosses the antimeridian. */
function getLongitudeBounds({ lat, lng }: Coordinates, rangeM: number): [min: number, max: number] {
  const delta = getLongitudeSpan(rangeM, lat);
  return Math.abs(lng) + delta > 180 ? [-180, 180] : [lng - delta, lng + delta];
}

/** The graves are sorted before the join, so in a busy cemetery it stops at the limit. */
const SELECT_NEARBY_IDS = `
  SELECT favors.id
  FROM (
    SELECT owner_id, id, ${selectDistance("graves")} AS distance
    FROM graves WHERE deleted_at IS NULL AND ${selectIsInRange("graves")}
    UNION ALL
    SELECT graves.owner_id, graves.id, ${selectDistance("graves")}
    FROM graves ${JOIN_CEMETERY}
    WHERE graves.deleted_at IS NULL AND ${selectIsInRange("cemeteries")} AND ${selectDistance("graves")} > $3
    ORDER BY distance, id
  ) AS nearby_graves
  JOIN favors ON requester_id = owner_id AND grave_id = nearby_graves.id
  WHERE (status = 'open' OR (status = 'accepted' AND due_at <= $4)) AND deadline > $4 AND requester_id <> $5
  ORDER BY distance, nearby_graves.id LIMIT $6`;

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
    async listNearbyIds({ position, rangeM, now, userId, limit }) {
      const rangeDegrees = rangeM / METERS_PER_DEGREE;
      const longitudeBounds = getLongitudeBounds(position, rangeM);
      const values = [position.lat, position.lng, rangeDegrees, now, userId, limit, ...longitudeBounds];
      const { rows } = await database.query<{ id: string }>(SELECT_NEARBY_IDS, values);
      return rows.map(({ id }) => id);
    },
  };
}
