import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, isDay } from '../calendar';
import { lastMonths, latestMovement, monthWithin, repeatFindings, scoreInsights, type Failure } from '.';

const audits = fc.array(
  fc.record({
    day: fc.integer({ min: 0, max: 900 }).map((days) => addDays('2024-01-01', days)),
    departmentId: fc.constantFrom('a', 'b', 'c'),
    score: fc.option(fc.integer({ min: 0, max: 1000 }).map((tenths) => tenths / 10)),
  }),
);

test('every audit counts in one month and one department, and a month opens exactly its audits', () => {
  const period = { from: '2024-01-01', to: '2026-12-31' };
  fc.assert(
    fc.property(audits, (all) => {
      const { months, departments } = scoreInsights(all);
      for (const groups of [months, departments])
        expect(groups.reduce((sum, group) => sum + group.audits, 0)).toBe(all.length);
      for (const { month, audits: count } of months) {
        const { from, to } = monthWithin(month, period);
        expect(isDay(to)).toBe(true);
        expect(all.filter(({ day }) => day >= from && day <= to)).toHaveLength(count);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('periods are whole months up to today, and a month is clipped to its period', () => {
  expect(lastMonths(6, '2026-03-31')).toEqual({ from: '2025-10-01', to: '2026-03-31' });
  const period = { from: '2026-03-05', to: '2026-03-20' };
  expect(monthWithin('2026-03', period)).toEqual(period);
});

test('the latest movement passes over months with no score', () => {
  const months = [83, null, 86.5, null].map((score, index) => ({
    month: `2026-0${index + 1}`,
    score,
    audits: 1,
  }));
  expect(latestMovement(months)).toEqual({
    month: '2026-03',
    score: 86.5,
    since: { month: '2026-01', change: 3.5 },
  });
  expect(latestMovement(months.slice(3))).toBeNull();
});

test('a finding came back only if an earlier one’s fix was verified before it', () => {
  const failure = (itemId: string, at: string): Failure => ({
    itemId,
    questionId: 'q',
    departmentId: 'ward',
    answeredAt: at,
    completedAt: at,
  });
  const failures = [failure('march', '2026-03-10'), failure('january', '2026-01-10')];
  const fixOf = (itemId: string, verifiedAt: string) =>
    repeatFindings(failures, [{ id: 'fix', itemId, verifiedAt }])[0];
  expect(fixOf('january', '2026-02-01')).toMatchObject({ times: 2, lastItemId: 'march', fixId: 'fix' });
  expect(fixOf('january', '2026-03-11')?.fixId).toBeNull();
  expect(fixOf('march', '2026-03-10')?.fixId).toBeNull();
  expect(repeatFindings(failures, [], '2026-04-01')).toEqual([]);
});
