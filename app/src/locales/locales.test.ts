import { afterEach, expect, test, vi } from 'vitest';
import { en } from './en';
import { es } from './es';
import { createFormat, dateOfDay, dayOfDate } from './format';
import { sortByName } from './names';

afterEach(() => vi.useRealTimers());

function placeholdersOf(words: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{\w+\}\}/g))].sort()]]
      : Object.entries(placeholdersOf(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

test('every Spanish text has the placeholders of its English one', () => {
  expect(placeholdersOf(es)).toEqual(placeholdersOf(en));
});

test('an instant shows on the organisation’s clock, and a day is the same everywhere', () => {
  vi.setSystemTime('2026-06-01T12:00:00Z');
  const newYork = createFormat('en', 'America/New_York');
  expect(newYork.instant('2026-03-11T02:30:00.000Z')).toBe('10 Mar, 22:30');
  expect(newYork.day('2026-03-10')).toBe('10 Mar');
  expect(createFormat('en', 'Pacific/Kiritimati').day('2026-03-10')).toBe('10 Mar');
  expect(newYork.day('2025-12-31')).toBe('31 Dec 2025');
  expect(dayOfDate(dateOfDay('2026-03-08'))).toBe('2026-03-08');
});

test('a score keeps its decimal, in the user’s language, and no score is not zero', () => {
  const [english, spanish] = [createFormat('en', 'UTC'), createFormat('es', 'UTC')];
  expect([75, 0, null].map(english.score)).toEqual(['75.0', '0.0', '–']);
  expect(spanish.score(81.3)).toBe('81,3');
  expect(spanish.monthAndYear('2027-01')).toBe('enero 2027');
  expect(spanish.weekday(0)).toBe('domingo');
});

test('names sort by their numbers, whatever their case or accents', () => {
  const sorted = ['Área 1', 'icu', 'Theatre', 'Ward 2', 'ward 3b', 'Ward 10'];
  expect(sortByName([...sorted].reverse(), (name) => name)).toEqual(sorted);
});
