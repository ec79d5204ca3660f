/** A calendar day, `YYYY-MM-DD`. It belongs to no time zone, so text order is date order. */
export type Day = string;

const DAY_MS = 86_400_000;
const DAY_SHAPE = /^(19|2\d)\d\d-\d\d-\d\d$/;

const midnightUtc = (day: Day): Date => new Date(`${day}T00:00:00.000Z`);
const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** True for a day that exists, in the years 1900 to 2999. */
export function isDay(text: string): boolean {
  const time = DAY_SHAPE.test(text) ? midnightUtc(text).getTime() : NaN;
  return !Number.isNaN(time) && dayAt(time) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayAt(midnightUtc(day).getTime() + count * DAY_MS);
}

/** The same day of a later month, or that month's last day when it is shorter. */
export function addMonths(day: Day, count: number): Day {
  const date = midnightUtc(day);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + count;
  return dayAt(Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export function daysBetween(from: Day, to: Day): number {
  return (midnightUtc(to).getTime() - midnightUtc(from).getTime()) / DAY_MS;
}

/** `YYYY-MM`. */
export const monthOf = (day: Day): string => day.slice(0, 7);

/** `weekend` lists weekdays, from 0 for Sunday to 6 for Saturday. */
export function isWorkingDay(day: Day, weekend: readonly number[]): boolean {
  return !weekend.includes(midnightUtc(day).getUTCDay());
}

/** Counts from the day after `day`. The weekend must leave at least one working day. */
export function addWorkingDays(day: Day, count: number, weekend: readonly number[]): Day {
  let result = day;
  for (let left = count; left > 0;) {
    result = addDays(result, 1);
    if (isWorkingDay(result, weekend)) left -= 1;
  }
  return result;
}
