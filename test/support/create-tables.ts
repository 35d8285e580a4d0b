import { createRecordStore } from "@/store/record-store";

export function createTables(records) {
  const store = createRecordStore();
  store.applyBatch(records);
  return store.getState();
}
