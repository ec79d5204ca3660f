import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  addWorkingDays,
  daysBetween,
  isDay,
  isInstant,
  isTimeZone,
  isWorkingDay,
  localDay,
  monthOf,
  startOfLocalDay,
  toInstant,
} from '.';

const SEEDED = { seed: 310, numRuns: 300 };
const anyDay = fc.integer({ min: 0, max: 7_000 }).map((count) => addDays('2018-01-01', count));

describe('days', () => {
  it.each(['2025-02-29', '2025-13-01', '2025-04-31', '2025-3-1', '0001-01-01', '2025-03-01T00:00Z', ''])(
    'refuses %j',
    (text) => expect(isDay(text)).toBe(false),
  );

  it('repeats monthly from the first date, clamped to short months', () => {
    expect([0, 1, 2].map((count) => addMonths('2025-01-31', count))).toEqual([
      '2025-01-31',
      '2025-02-28',
      '2025-03-31',
    ]);
    expect(addMonths('2024-01-31', 1)).toBe('2024-02-29');
    expect(addMonths('2024-02-29', 12)).toBe('2025-02-28');
  });

  it('counts 30 days from 10 March to 9 April', () => expect(addDays('2025-03-10', 30)).toBe('2025-04-09'));

  it.each(['2025-03-14', '2025-03-15', '2025-03-16'])('counts working days from the day after %s', (day) => {
    expect(addWorkingDays(day, 2, [0, 6])).toBe('2025-03-18');
    expect(addWorkingDays(day, 10, [0, 6])).toBe('2025-03-28');
  });

  it('adds days and measures them back', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: -900, max: 900 }), (day, count) => {
        expect(daysBetween(day, addDays(day, count))).toBe(count);
      }),
      SEEDED,
    );
  });

  it('never spills into the following month', () => {
    fc.assert(
      fc.property(anyDay, fc.nat(60), (day, count) => {
        const later = addMonths(day, count);
        expect(isDay(later)).toBe(true);
        expect(monthOf(later)).toBe(monthOf(addMonths(`${monthOf(day)}-01`, count)));
      }),
      SEEDED,
    );
  });

  it('passes exactly that many working days, whatever the weekend', () => {
    const weekends = fc.uniqueArray(fc.nat(6), { maxLength: 6 });
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 1, max: 15 }), weekends, (day, count, weekend) => {
        const due = addWorkingDays(day, count, weekend);
        const passed = Array.from({ length: daysBetween(day, due) }, (_, index) => addDays(day, index + 1));
        expect(passed.filter((one) => isWorkingDay(one, weekend))).toHaveLength(count);
        expect(isWorkingDay(due, weekend)).toBe(true);
      }),
      SEEDED,
    );
  });
});

describe('instants', () => {
  it('needs an offset and a real date', () => {
    expect(['2025-03-11T02:30Z', '2025-03-11T02:30:00.123+05:45'].map(isInstant)).toEqual([true, true]);
    expect(['2025-03-11T02:30', '2025-02-30T02:30Z', '2025-03-11T24:00Z'].some(isInstant)).toBe(false);
  });

  it('takes only named time zones', () => {
    expect(['America/New_York', 'UTC', 'Mars/Olympus', '+02:00'].map(isTimeZone)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  it('is still 10 March in New York at 02:30 UTC on the 11th', () => {
    expect(localDay('2025-03-11T02:30:00.000Z', 'America/New_York')).toBe('2025-03-10');
  });

  it('starts each local day at its first millisecond, across clock changes', () => {
    const zones = fc.constantFrom(
      'America/New_York',
      'Europe/London',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'America/Santiago',
    );
    fc.assert(
      fc.property(anyDay, zones, (day, zone) => {
        const start = startOfLocalDay(day, zone);
        expect(localDay(start, zone)).toBe(day);
        expect(localDay(toInstant(Date.parse(start) - 1), zone)).toBe(addDays(day, -1));
      }),
      {
        ...SEEDED,
        examples: [
          ['2026-03-08', 'America/New_York'],
          ['2024-09-08', 'America/Santiago'],
          ['2024-04-07', 'America/Santiago'],
        ],
      },
    );
  });
});
