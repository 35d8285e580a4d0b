import { createStore, type StoreApi } from "zustand/vanilla";
import { indexPeople } from "@/domain/people-search";
import { type PersonEntry, type PersonOrder, type SortedPeople, sortPeople } from "@/domain/person-order";
import type { Person } from "@/domain/records";
import { yieldToEventLoop } from "@/utils/event-loop";
import type { RecordStore } from "./record-store";

/** The searchable and sorted views of the people table. Its identity changes on every write to that table. */
export interface PeopleDirectory {
  search(text: string): Person[];
  listSorted(order: PersonOrder): readonly PersonEntry[];
}

const INDEX_CHUNK_SIZE = 400;

const storesByRecords = new WeakMap<RecordStore, StoreApi<PeopleDirectory>>();

function createDirectoryStore(records: RecordStore): StoreApi<PeopleDirectory> {
  const searchIndex = indexPeople([]);
  const sortedByOrder = new Map<PersonOrder, SortedPeople>();
  let unindexedPeople: Person[] = [];

  function indexQueuedPeople(count: number): void {
    unindexedPeople.splice(0, count).forEach(searchIndex.update);
  }

  async function indexInBackground(people: readonly Person[]): Promise<void> {
    unindexedPeople = unindexedPeople.concat(people);
    while (unindexedPeople.length > 0) {
      await yieldToEventLoop();
      indexQueuedPeople(INDEX_CHUNK_SIZE);
    }
  }

  function createDirectory(): PeopleDirectory {
    const { people } = records.getState();
    return {
      search(text) {
        // A search that overtakes the background work finishes it, so results are never partial.
        indexQueuedPeople(unindexedPeople.length);
        return searchIndex
          .search(text)
          .map(people.get)
          .filter((person) => person !== undefined);
      },
      listSorted(order) {
        const sorted = sortedByOrder.get(order) ?? sortPeople(records.getState().people.list(), order);
        sortedByOrder.set(order, sorted);
        return sorted.list();
      },
    };
  }

  const store = createStore(createDirectory);
  records.subscribeToBatches(({ people }) => {
    if (people?.length) {
      sortedByOrder.forEach((sorted) => people.forEach(sorted.update));
      void indexInBackground(people);
      store.setState(createDirectory(), true);
    }
  });
  void indexInBackground(records.getState().people.list());
  return store;
}

/** The directory is created on first use, which keeps it out of start-up, and lives as long as `records`. */
export function getPeopleDirectoryStore(records: RecordStore): StoreApi<PeopleDirectory> {
  const store = storesByRecords.get(records) ?? createDirectoryStore(records);
  storesByRecords.set(records, store);
  return store;
}
