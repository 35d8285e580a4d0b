import { useMemo } from "react";
import { useStore } from "zustand";
import { collectAncestors } from "@/domain/family";
import { listAnniversaryItems, type PersonListItem } from "@/domain/person-list";
import type { PersonOrder } from "@/domain/person-order";
import type { Person } from "@/domain/records";
import { selectFamily, selectSelfPerson } from "@/store/family-selectors";
import type { RecordTables } from "@/store/record-store";
import { useFocusedValue } from "./use-focused-value";
import { usePeopleDirectory } from "./use-people-directory";
import { useDatabase } from "./use-records";
import { useToday } from "./use-today";

export type PeopleFilter =
  | { type: "all" | "withGrave" | "noGrave" | "ancestors" | "anniversaries" }
  | { type: "cemetery"; cemeteryId: string };

interface ListCriteria {
  query: string;
  filter: PeopleFilter;
  order: PersonOrder;
}

function filterItems(
  tables: RecordTables,
  items: readonly PersonListItem[],
  filter: PeopleFilter,
  today: string,
): readonly PersonListItem[] {
  const keepPeople = (isMatch: (person: Person) => boolean): PersonListItem[] =>
    items.filter((item) => isMatch(item.person));
  switch (filter.type) {
    case "all":
      return items;
    case "withGrave":
      return keepPeople((person) => tables.graves.get(person.graveId) !== undefined);
    case "noGrave":
      return keepPeople((person) => tables.graves.get(person.graveId) === undefined);
    case "cemetery":
      return keepPeople((person) => tables.graves.get(person.graveId)?.cemeteryId === filter.cemeteryId);
    case "ancestors": {
      const selfId = selectSelfPerson(tables)?.id;
      const ancestors = selfId ? collectAncestors(selectFamily(tables), selfId) : new Map();
      return keepPeople((person) => person.id !== selfId && ancestors.has(person.id));
    }
    case "anniversaries":
      return listAnniversaryItems(
        items.map((item) => item.person),
        today,
      );
  }
}

/** The list is not recomputed behind another screen, so a save there costs the same however many people there are. */
export function usePeopleList({ query, filter, order }: ListCriteria): readonly PersonListItem[] {
  const tables = useFocusedValue(useStore(useDatabase().records));
  const directory = useFocusedValue(usePeopleDirectory());
  const today = useToday();
  const items = useMemo(
    () => (query ? directory.search(query).map((person) => ({ person })) : directory.listSorted(order)),
    [directory, order, query],
  );
  return useMemo(() => filterItems(tables, items, filter, today), [filter, items, tables, today]);
}
