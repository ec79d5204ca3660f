import { TZDate, tzOffset } from '@date-fns/tz';
import { isDay, type Day } from './days';

/** A moment as `Date.toISOString` writes it, so text order is time order. */
export type Instant = string;

const INSTANT_SHAPE = /^(.{10})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** True for an ISO 8601 date and time that names its offset. */
export function isInstant(text: string): boolean {
  return isDay(INSTANT_SHAPE.exec(text)?.[1] ?? '');
}

export function toInstant(moment: string | number | Date): Instant {
  return new Date(moment).toISOString();
}

export function latest(first: Instant, second: Instant): Instant {
  return first > second ? first : second;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name }).format(0);
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

const MINUTE_MS = 60_000;

/** Asking for a zone's offset is slow, and nearly every call is about the present minute. */
let lastOffset = { timeZone: '', minute: NaN, ms: 0 };

/** The day that a calendar in `timeZone` shows at that moment. */
export function localDay(instant: Instant, timeZone: string): Day {
  const time = Date.parse(instant);
  const minute = Math.floor(time / MINUTE_MS);
  if (minute !== lastOffset.minute || timeZone !== lastOffset.timeZone)
    lastOffset = { timeZone, minute, ms: tzOffset(timeZone, new Date(time)) * MINUTE_MS };
  return toInstant(time + lastOffset.ms).slice(0, 10);
}

/** The first moment of `day` in `timeZone`. */
export function startOfLocalDay(day: Day, timeZone: string): Instant {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return toInstant(new TZDate(year, month - 1, date, timeZone).getTime());
}
