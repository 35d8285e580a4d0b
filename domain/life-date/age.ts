import { formatCount } from "../text";
import { getDaysInMonth } from "./calendar";
import { getBirthDate, getDeathDate, getYear, type LifeDateFields, splitDate } from "./life-date";

function formatExactAge(birthDate: string, deathDate: string): string | null {
  const [birthYear, birthMonth, birthDay] = splitDate(birthDate);
  const [deathYear, deathMonth, deathDay] = splitDate(deathDate);
  if (!birthMonth || !deathMonth) {
    return null;
  }
  const calendarMonths = (deathYear - birthYear) * 12 + deathMonth - birthMonth;
  if (!birthDay || !deathDay) {
    return calendarMonths > 12 && birthMonth !== deathMonth ? String(Math.floor(calendarMonths / 12)) : null;
  }
  const months = calendarMonths - (deathDay < birthDay ? 1 : 0);
  if (months > 0) {
    return months >= 12 ? String(Math.floor(months / 12)) : formatCount(months, "month");
  }
  const days = deathDay - birthDay + calendarMonths * getDaysInMonth(birthYear, birthMonth);
  return days === 0 ? "under 1 day" : formatCount(days, "day");
}

/** Returns "73", "72 or 73", "about 68" or "5 months", as precisely as the dates allow, or `null`. */
export function formatAgeAtDeath(person: LifeDateFields): string | null {
  const birth = getBirthDate(person);
  const death = getDeathDate(person);
  if (!birth || !death || death.date < birth.date.slice(0, death.date.length)) {
    return null;
  }
  const years = getYear(death.date) - getYear(birth.date);
  const qualifiers = [birth.qualifier, death.qualifier].filter(Boolean);
  if (qualifiers.length > 0) {
    return years > 0 && qualifiers.every((qualifier) => qualifier === "about") ? `about ${years}` : null;
  }
  const estimate = years > 1 ? `${years - 1} or ${years}` : `under ${years + 1}`;
  return formatExactAge(birth.date, death.date) ?? estimate;
}
