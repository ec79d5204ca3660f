import { localDay, type Day, type Instant } from '@hqms/domain/calendar';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import type { Language } from './languages';

export interface Format {
  /** `4 Jan`, with the year when it is not this one. */
  day: (day: Day) => string;
  /** `Mon 4 Jan 2027`. */
  fullDay: (day: Day) => string;
  /** `Jan`, from a day or `YYYY-MM`. */
  month: (month: string) => string;
  /** `January 2027`, from a day or `YYYY-MM`. */
  monthAndYear: (month: string) => string;
  /** `Sunday` for 0. */
  weekday: (weekday: number) => string;
  /** `4 Jan, 10:04`. */
  instant: (instant: Instant) => string;
  /** The day on which an instant falls, written as `day` writes it. */
  dayOf: (instant: Instant) => string;
  /** `10:04`. */
  time: (instant: Instant) => string;
  /** `81.3`, or a dash for no score. */
  score: (score: number | null | undefined) => string;
  /** `1,250` or `2.5`: one decimal at most. */
  number: (value: number) => string;
}

const DATE_LOCALES = { en: enGB, es };
const A_SUNDAY = { year: 2023, month: 0, date: 1 };

/** Noon on the device's own calendar, which no clock change can move to another day. */
export function dateOfDay(dayOrMonth: string): Date {
  const [year = 0, month = 1, date = 1] = dayOrMonth.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const dayOfDate = (date: Date): Day => format(date, 'yyyy-MM-dd');

/** Instants are shown in the organisation's zone, so that every device shows the same time. */
export function createFormat(language: Language, timeZone: string): Format {
  const write = (date: Date, pattern: string): string =>
    format(date, pattern, { locale: DATE_LOCALES[language] });
  const scores = new Intl.NumberFormat(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  function day(value: Day): string {
    const thisYear = String(new Date().getFullYear());
    return write(dateOfDay(value), value.startsWith(thisYear) ? 'd MMM' : 'd MMM yyyy');
  }
  const dayOf = (instant: Instant): string => day(localDay(instant, timeZone));
  const time = (instant: Instant): string => write(new TZDate(instant, timeZone), 'HH:mm');

  return {
    day,
    fullDay: (value) => write(dateOfDay(value), 'EEE d MMM yyyy'),
    month: (value) => write(dateOfDay(value), 'LLL'),
    monthAndYear: (value) => write(dateOfDay(value), 'LLLL yyyy'),
    weekday: (weekday) => write(new Date(A_SUNDAY.year, A_SUNDAY.month, A_SUNDAY.date + weekday, 12), 'cccc'),
    instant: (instant) => `${dayOf(instant)}, ${time(instant)}`,
    dayOf,
    time,
    score: (score) => (score == null ? '–' : scores.format(score)),
    number: (value) => numbers.format(value),
  };
}
