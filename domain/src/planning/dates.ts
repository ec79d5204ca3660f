import { addDays, addMonths, daysBetween, isWorkingDay, monthOf, type Day } from '../calendar';

/** A first round is never squeezed into fewer days than this. */
const SHORTEST_ROUND_DAYS = 14;

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export const firstOfMonth = (day: Day): Day => `${monthOf(day)}-01`;

export const lastOfMonth = (day: Day): Day => addDays(addMonths(firstOfMonth(day), 1), -1);

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** By the calendar: from 31 January to 1 February is one. */
export const monthsBetween = (from: Day, to: Day): number => monthNumber(to) - monthNumber(from);

/** The closest working day in the same month, so that a monthly audit still counts for its month. */
export function nearestWorkingDay(day: Day, weekend: readonly number[]): Day {
  const nearby = WEEK.flatMap((distance) => [addDays(day, distance), addDays(day, -distance)]);
  return nearby.find((one) => monthOf(one) === monthOf(day) && isWorkingDay(one, weekend)) ?? day;
}

/**
 * Counts from `first` each time, so that 31 January leads to 28 February and then to 31 March.
 * Repeats keep off the weekdays in `avoid`. The first date is the planner's own choice, and stays.
 */
export function repeatOf(first: Day, months: number, avoid: readonly number[]): Day {
  const day = addMonths(first, months);
  return months === 0 || isWorkingDay(day, avoid) ? day : nearestWorkingDay(day, avoid);
}

export function repeatDates(
  first: Day,
  { everyMonths, count }: { everyMonths: number; count: number },
  avoid: readonly number[] = [],
): Day[] {
  return Array.from({ length: count }, (_, index) => repeatOf(first, index * everyMonths, avoid));
}

/** Tomorrow, or the first of next month when too little of this one is left for a round. */
export function suggestedStart(today: Day): Day {
  const roundEnd = addDays(today, 1 + SHORTEST_ROUND_DAYS);
  return monthOf(roundEnd) === monthOf(today) ? addDays(today, 1) : firstOfMonth(roundEnd);
}

/** `total` dates, evenly over the working days from `start` to the end of a month. */
export function spreadDates(start: Day, total: number, weekend: readonly number[]): Day[] {
  const length = daysBetween(start, lastOfMonth(addDays(start, SHORTEST_ROUND_DAYS))) + 1;
  const days = Array.from({ length }, (_, index) => addDays(start, index)).filter((day) =>
    isWorkingDay(day, weekend),
  );
  return Array.from(
    { length: total },
    (_, index) => days[Math.floor((index * days.length) / total)] ?? start,
  );
}
