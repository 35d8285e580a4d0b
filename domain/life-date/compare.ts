import { type LifeDate, splitDate } from "./life-date";

const APPROXIMATION_YEARS = 5;

/** Returns the first and last day that `lifeDate` can mean, as YYYYMMDD numbers. */
function getDayRange({ date, qualifier }: LifeDate): { first: number; last: number } {
  const [year, month, day] = splitDate(date);
  const margin = qualifier === "about" ? APPROXIMATION_YEARS : 0;
  return {
    first: qualifier === "before" ? -Infinity : (year - margin) * 10_000 + (month ?? 1) * 100 + (day ?? 1),
    last: qualifier === "after" ? Infinity : (year + margin) * 10_000 + (month ?? 12) * 100 + (day ?? 31),
  };
}

/** True only when every reading of `left` precedes every reading of `right`. */
export function isCertainlyBefore(left: LifeDate, right: LifeDate): boolean {
  return getDayRange(left).last < getDayRange(right).first;
}

export function canBeSameDay(left: LifeDate, right: LifeDate): boolean {
  return !isCertainlyBefore(left, right) && !isCertainlyBefore(right, left);
}
