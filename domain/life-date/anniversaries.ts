import { getDaysInMonth } from "./calendar";
import { getYear, type LifeDateFields, splitDate } from "./life-date";

interface Anniversary<T> {
  readonly person: T;
  readonly event: "birth" | "death";
  readonly yearCount: number;
}

export interface AnniversaryDay<T> {
  readonly year: number;
  readonly month: number;
  readonly day: number;
  readonly anniversaries: Anniversary<T>[];
}

export const ANNIVERSARY_WINDOW_DAYS = 30;

function listUpcomingDays<T>(today: string): AnniversaryDay<T>[] {
  const days: AnniversaryDay<T>[] = [];
  let [year, month = 1, day = 1] = splitDate(today);
  while (days.length <= ANNIVERSARY_WINDOW_DAYS) {
    days.push({ year, month, day, anniversaries: [] });
    day = (day % getDaysInMonth(year, month)) + 1;
    if (day === 1) {
      year += month === 12 ? 1 : 0;
      month = (month % 12) + 1;
    }
  }
  return days;
}

/**
 * Returns `today` (YYYY-MM-DD) and each of the next 30 days with its anniversaries. Only complete dates without a
 * qualifier count. In a common year, 29 February is observed on the 28th.
 */
export function listAnniversaryDays<T extends LifeDateFields>(
  people: readonly T[],
  today: string,
): AnniversaryDay<T>[] {
  const days = listUpcomingDays<T>(today);
  const padNumber = (value: number): string => String(value).padStart(2, "0");
  const daysByMonthDay = new Map(days.map((day) => [`${padNumber(day.month)}-${padNumber(day.day)}`, day]));
  const february28 = daysByMonthDay.get("02-28");
  if (february28 && getDaysInMonth(february28.year, 2) === 28) {
    daysByMonthDay.set("02-29", february28);
  }

  function addAnniversary(person: T, event: Anniversary<T>["event"], date: string): void {
    const day = daysByMonthDay.get(date.slice(5));
    if (day && day.year > getYear(date)) {
      day.anniversaries.push({ person, event, yearCount: day.year - getYear(date) });
    }
  }

  for (const person of people) {
    if (person.birthDate && !person.birthQualifier) {
      addAnniversary(person, "birth", person.birthDate);
    }
    if (person.deathDate && !person.deathQualifier) {
      addAnniversary(person, "death", person.deathDate);
    }
  }
  return days;
}
