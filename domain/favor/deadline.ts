import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

const MIN_DEADLINE_DAYS = 1;
const DEFAULT_DEADLINE_DAYS = 7;
const MAX_DEADLINE_DAYS = 30;

export const DEADLINE_MESSAGE = `Choose a deadline ${MIN_DEADLINE_DAYS} to ${MAX_DEADLINE_DAYS} days from today.`;

/** Calendar dates as YYYY-MM-DD. */
interface DeadlineDates {
  minimumDate: string;
  defaultDate: string;
  maximumDate: string;
}

/** Days are counted in the requester's time zone, which is `utcOffsetMinutes` ahead of UTC. */
export function getDeadlineDates(nowMs: number, utcOffsetMinutes: number): DeadlineDates {
  const localNowMs = nowMs + utcOffsetMinutes * millisecondsInMinute;
  const getDateAfter = (dayCount: number): string =>
    new Date(localNowMs + dayCount * millisecondsInDay).toISOString().slice(0, 10);
  return {
    minimumDate: getDateAfter(MIN_DEADLINE_DAYS),
    defaultDate: getDateAfter(DEFAULT_DEADLINE_DAYS),
    maximumDate: getDateAfter(MAX_DEADLINE_DAYS),
  };
}

/** Returns the last instant of `deadlineDate`, or `null` when that date is out of range. */
export function resolveDeadline(deadlineDate: string, nowMs: number, utcOffsetMinutes: number): string | null {
  const { minimumDate, maximumDate } = getDeadlineDates(nowMs, utcOffsetMinutes);
  if (deadlineDate < minimumDate || deadlineDate > maximumDate) {
    return null;
  }
  return new Date(Date.parse(`${deadlineDate}T23:59:59.999Z`) - utcOffsetMinutes * millisecondsInMinute).toISOString();
}
