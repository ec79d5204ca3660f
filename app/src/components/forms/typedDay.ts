import { isDay, type Day } from '@hqms/domain/calendar';

const DAY_FIRST = /^(\d\d?)[/.\- ](\d\d?)[/.\- ](\d{4})$/;

export const dayAsTyped = (day: Day): string => day.split('-').reverse().join('/');

/** Reads `4/1/2027` as 4 January, and `2027-01-04` too. */
export function readTypedDay(text: string): Day | null {
  const [, date, month, year] = DAY_FIRST.exec(text.trim()) ?? [];
  const day = date && month ? `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}` : text.trim();
  return isDay(day) ? day : null;
}
