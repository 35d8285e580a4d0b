import { sumBy } from "es-toolkit";
import { MAX_SYNC_RECORD_COUNT, type Refusal, type SyncRequest } from "@/domain/api/sync";
import {
  isNewerVersion,
  type RecordBatch,
  recordSchemas,
  type SyncedRecord,
  TABLE_NAMES,
  type TableName,
} from "@/domain/records";
import { formatInteger } from "@/domain/text";
import { HttpError } from "../http/http-error";
import { FIELD_MESSAGES } from "../http/request-input";
import { listColumns } from "./columns";

/** Keeps the newest valid version of each id, and appends the invalid records to `refusals`. */
function validateTable(tableName: TableName, inputs: readonly unknown[], refusals: Refusal[]): SyncedRecord[] {
  const dateColumns = listColumns(tableName).filter(({ type }) => type === "date" || type === "timestamptz");
  const recordsById = new Map<string, SyncedRecord>();

  /** ISO 8601 has a year 0, but PostgreSQL would fail the whole statement on it. */
  function hasYearZero(record: Record<string, unknown>): boolean {
    return dateColumns.some(({ field }) => String(record[field]).startsWith("0000"));
  }

  inputs.forEach((input, index) => {
    const { data: record, error } = recordSchemas[tableName].safeParse(input, FIELD_MESSAGES);
    if (error) {
      refusals.push({ tableName, index, message: error.issues[0].message });
    } else if (hasYearZero(record)) {
      refusals.push({ tableName, index, message: "A date cannot be in the year 0." });
    } else if (isNewerVersion(record, recordsById.get(record.id))) {
      recordsById.set(record.id, record);
    }
  });
  return [...recordsById.values()];
}

export function validateRecords(inputs: SyncRequest["records"]): { batch: RecordBatch; refusals: Refusal[] } {
  if (sumBy(Object.values(inputs), (records) => records.length) > MAX_SYNC_RECORD_COUNT) {
    throw new HttpError(413, "too_large", `Send up to ${formatInteger(MAX_SYNC_RECORD_COUNT)} records at a time.`);
  }
  const refusals: Refusal[] = [];
  const entries = TABLE_NAMES.flatMap((name) =>
    inputs[name]?.length ? [[name, validateTable(name, inputs[name], refusals)]] : [],
  );
  return { batch: Object.fromEntries(entries), refusals };
}
