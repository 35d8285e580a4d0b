import { listAnniversaryDays, MONTH_NAMES } from "./life-date";
import type { Person } from "./records";
import { formatCount } from "./text";

export interface PersonListItem {
  readonly person: Person;
  /** The heading that the row is listed under. Search results have none. */
  readonly section?: string;
  /** Shown in place of the person's years. */
  readonly detail?: string;
}

export interface ListSection {
  readonly title: string;
  readonly firstIndex: number;
}

export function listSections(items: readonly PersonListItem[]): ListSection[] {
  const sections: ListSection[] = [];
  let currentTitle: string | undefined;
  items.forEach(({ section }, index) => {
    if (section && section !== currentTitle) {
      sections.push({ title: section, firstIndex: index });
      currentTitle = section;
    }
  });
  return sections;
}

/** Returns a row for each upcoming anniversary, in a section for each day. */
export function listAnniversaryItems(people: readonly Person[], today: string): PersonListItem[] {
  return listAnniversaryDays(people, today).flatMap(({ month, day, anniversaries }, dayOffset) => {
    const section = ["Today", "Tomorrow"][dayOffset] ?? `${day} ${MONTH_NAMES[month - 1]}`;
    return anniversaries.map(({ person, event, yearCount }) => ({
      person,
      section,
      detail: `${event === "birth" ? "Born" : "Died"} ${formatCount(yearCount, "year")} ago`,
    }));
  });
}
