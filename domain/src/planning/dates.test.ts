import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, isDay, isWorkingDay, monthOf } from '../calendar';
import { monthsBetween, repeatDates, spreadDates, suggestedStart } from './dates';

const SEEDED = { seed: 7, numRuns: 200 };
const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => addDays('2023-01-01', days));
const anyWeekend = fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 });
const anyRhythm = fc.record({
  everyMonths: fc.constantFrom(1, 3, 6, 12),
  count: fc.integer({ min: 1, max: 24 }),
});

describe('repeats', () => {
  it('count from the first date and are clamped to short months', () => {
    expect(repeatDates('2025-01-31', { everyMonths: 1, count: 4 })).toEqual([
      '2025-01-31',
      '2025-02-28',
      '2025-03-31',
      '2025-04-30',
    ]);
    expect(repeatDates('2027-11-30', { everyMonths: 3, count: 3 })).toEqual([
      '2027-11-30',
      '2028-02-29',
      '2028-05-30',
    ]);
    expect(repeatDates('2024-02-29', { everyMonths: 12, count: 2 })).toEqual(['2024-02-29', '2025-02-28']);
  });

  it('leave the weekend without leaving their month', () => {
    // 31 May 2025 is a Saturday and 31 August a Sunday; 1 February is a Saturday.
    expect(repeatDates('2025-05-31', { everyMonths: 3, count: 2 }, [0, 6])).toEqual([
      '2025-05-31',
      '2025-08-29',
    ]);
    expect(repeatDates('2025-01-01', { everyMonths: 1, count: 2 }, [0, 6])).toEqual([
      '2025-01-01',
      '2025-02-03',
    ]);
  });

  it('fall once in each period, on a working day, whatever the weekend', () => {
    fc.assert(
      fc.property(anyDay, anyRhythm, anyWeekend, (first, rhythm, weekend) => {
        const dates = repeatDates(first, rhythm, weekend);
        expect(dates[0]).toBe(first);
        expect(dates.every(isDay)).toBe(true);
        expect(dates.map((day) => monthsBetween(first, day))).toEqual(
          Array.from({ length: rhythm.count }, (_, index) => index * rhythm.everyMonths),
        );
        expect(dates.slice(1).every((day) => isWorkingDay(day, weekend))).toBe(true);
      }),
      SEEDED,
    );
  });
});

describe('the first round', () => {
  it('starts tomorrow, or next month when this one is nearly over', () => {
    expect(suggestedStart('2025-03-10')).toBe('2025-03-11');
    expect(suggestedStart('2025-12-20')).toBe('2026-01-01');
  });

  it('is spread evenly over working days, within one month by default', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 1, max: 80 }), anyWeekend, (today, total, weekend) => {
        const dates = spreadDates(suggestedStart(today), total, weekend);
        expect(dates).toHaveLength(total);
        expect(dates).toEqual([...dates].sort());
        expect(dates.every((day) => day > today && isWorkingDay(day, weekend))).toBe(true);
        expect(new Set(dates.map(monthOf)).size).toBe(1);
        const loads = dates.map((day) => dates.filter((one) => one === day).length);
        expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(1);
      }),
      SEEDED,
    );
  });
});
