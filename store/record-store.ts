import { createStore, type StoreApi } from "zustand/vanilla";
import { type RecordBatch, type RecordTypes, TABLE_NAMES, type TableName } from "@/domain/records";
import { createRecordTable, type RecordTable, type WritableRecordTable } from "./record-table";

export type RecordTables = { readonly [Name in TableName]: RecordTable<RecordTypes[Name]> };

export interface RecordStore extends Pick<StoreApi<RecordTables>, "getState" | "getInitialState" | "subscribe"> {
  /** Only the local database calls this, after the batch is persisted. */
  applyBatch(batch: RecordBatch): void;
  /** Delivers each written record, tombstones included, for indexes that update incrementally. */
  subscribeToBatches(listener: (batch: RecordBatch) => void): () => void;
}

export function createRecordStore(): RecordStore {
  const tables: { [Name in TableName]: WritableRecordTable<RecordTypes[Name]> } = {
    cemeteries: createRecordTable(),
    graves: createRecordTable((grave) => [grave.cemeteryId]),
    photos: createRecordTable((photo) => [photo.graveId]),
    people: createRecordTable((person) => [person.graveId]),
    relations: createRecordTable((relation) => [relation.fromPersonId, relation.toPersonId]),
    trips: createRecordTable((trip) => [trip.cemeteryId, ...trip.stops.map((stop) => stop.graveId)]),
    profiles: createRecordTable(),
  };

  function createViews(names: readonly TableName[]): Partial<RecordTables> {
    return Object.fromEntries(names.map((name) => [name, tables[name].createView()]));
  }

  function applyRecords<Name extends TableName>(name: Name, batch: RecordBatch): void {
    batch[name]?.forEach(tables[name].apply);
  }

  const { setState, ...store } = createStore(() => createViews(TABLE_NAMES) as RecordTables);
  const batchListeners = new Set<(batch: RecordBatch) => void>();

  return {
    ...store,
    applyBatch(batch) {
      const changedNames = TABLE_NAMES.filter((name) => batch[name]?.length);
      changedNames.forEach((name) => applyRecords(name, batch));
      setState(createViews(changedNames));
      batchListeners.forEach((listener) => listener(batch));
    },
    subscribeToBatches(listener) {
      batchListeners.add(listener);
      return () => batchListeners.delete(listener);
    },
  };
}
