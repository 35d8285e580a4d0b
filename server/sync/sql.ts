import { memoize } from "es-toolkit";
import { TABLE_NAMES, type TableName } from "@/domain/records";
import { type Database, selectTimestamp } from "../postgres/connection";
import { type Column, listColumns } from "./columns";
import type { Change, RecordRepository } from "./repository";

// Table and column names in these statements come from constants, never from a request.

function selectColumn({ name, field, type }: Column): string {
  return `${type === "timestamptz" ? selectTimestamp(name) : name} AS "${field}"`;
}

const getSelectList = memoize((tableName: TableName) => listColumns(tableName).map(selectColumn).join(", "));

/** $1 is the owner, $2 a JSON array of records, and $3 the length of each record's JSON. */
const getUpsertStatement = memoize((tableName: TableName) => {
  const columns = listColumns(tableName);
  const names = [...columns.map(({ name }) => name), "json_length", "sequence"];
  return `
    WITH account AS (
      UPDATE users SET last_sequence = last_sequence + cardinality($3::integer[]) WHERE id = $1
      RETURNING last_sequence - cardinality($3::integer[]) AS previous_sequence
    )
    INSERT INTO ${tableName} (owner_id, ${names.join(", ")})
    SELECT $1, ${columns.map(({ field }) => `"${field}"`).join(", ")}, unnest, previous_sequence + ordinality
    FROM account, ROWS FROM (
      json_to_recordset($2) AS (${columns.map(({ field, type }) => `"${field}" ${type}`).join(", ")}),
      unnest($3::integer[])
    ) WITH ORDINALITY
    ON CONFLICT (owner_id, id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(", ")}`;
});

/** `sequence` is cast because pg returns a bigint as a string. */
const SELECT_CHANGES = `
  SELECT "tableName", sequence::float8, json_length AS "jsonLength"
  FROM (${TABLE_NAMES.map(
    (tableName) => `(
      SELECT '${tableName}' AS "tableName", sequence, json_length FROM ${tableName}
      WHERE owner_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3
    )`,
  ).join(" UNION ALL ")}) AS changes
  ORDER BY changes.sequence LIMIT $3`;

export function createRecordRepository(database: Database): RecordRepository {
  async function selectRecords<T>(tableName: TableName, condition: string, values: unknown[]): Promise<T[]> {
    const { rows } = await database.query<{ records: T[] | null }>(
      `SELECT json_strip_nulls(json_agg(record)) AS records
       FROM (SELECT ${getSelectList(tableName)} FROM ${tableName} WHERE owner_id = $1 AND ${condition}) AS record`,
      values,
    );
    return rows[0].records ?? [];
  }

  return {
    async getLastSequence(ownerId) {
      const { rows } = await database.query("SELECT last_sequence FROM users WHERE id = $1", [ownerId]);
      return Number(rows.at(0)?.last_sequence ?? 0);
    },
    async save(ownerId, tableName, records) {
      const jsonRecords = records.map((record) => JSON.stringify(record));
      const jsonLengths = jsonRecords.map((json) => json.length);
      await database.query(getUpsertStatement(tableName), [ownerId, `[${jsonRecords.join(",")}]`, jsonLengths]);
    },
    async listVersions(ownerId, tableName, ids) {
      const { rows } = await database.query<{ id: string; updatedAt: string }>(
        `SELECT id, ${selectTimestamp("updated_at")} AS "updatedAt" FROM ${tableName}
         WHERE owner_id = $1 AND id = ANY($2)`,
        [ownerId, ids],
      );
      return rows;
    },
    listByIds: (ownerId, tableName, ids) => selectRecords(tableName, "id = ANY($2)", [ownerId, ids]),
    listByGraves: (ownerId, tableName, graveIds) =>
      selectRecords(tableName, "grave_id = ANY($2) AND deleted_at IS NULL", [ownerId, graveIds]),
    async listChanges(ownerId, afterSequence, limit) {
      const { rows } = await database.query<Change>(SELECT_CHANGES, [ownerId, afterSequence, limit]);
      return rows;
    },
    listBySequence: (ownerId, tableName, afterSequence, throughSequence) =>
      selectRecords(tableName, "sequence > $2 AND sequence <= $3 ORDER BY sequence", [
        ownerId,
        afterSequence,
        throughSequence,
      ]),
  };
}
