import type { FamilyMember } from "../../family";
import { getYear } from "../../life-date";
import { formatList } from "../../text";

const MAX_LISTED_NAMES = 3;

/** Returns the most common family names and the years covered. Either text may be empty. */
export function summarizePeople(people: readonly FamilyMember[]): { familyNames: string; yearRange: string } {
  const countsByName = new Map<string, number>();
  let firstYear = Infinity;
  let lastYear = -Infinity;
  for (const { familyName, birthDate, deathDate } of people) {
    if (familyName) {
      countsByName.set(familyName, (countsByName.get(familyName) ?? 0) + 1);
    }
    const firstDate = birthDate ?? deathDate;
    if (firstDate) {
      firstYear = Math.min(firstYear, getYear(firstDate));
      lastYear = Math.max(lastYear, getYear(deathDate ?? firstDate));
    }
  }
  const names = Array.from(countsByName)
    .filter(([name]) => /\p{L}/u.test(name))
    .sort((left, right) => right[1] - left[1])
    .slice(0, MAX_LISTED_NAMES)
    .map(([name]) => name);
  return {
    familyNames: formatList(countsByName.size > MAX_LISTED_NAMES ? [...names, "others"] : names),
    yearRange: firstYear < lastYear ? `${firstYear} to ${lastYear}` : "",
  };
}
