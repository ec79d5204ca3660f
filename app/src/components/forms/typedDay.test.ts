import { expect, test } from 'vitest';
import { readTypedDay } from './typedDay';

test.each([
  ['4/1/2027', '2027-01-04'],
  [' 29.02.2028 ', '2028-02-29'],
  ['2027-01-04', '2027-01-04'],
  ['31/2/2027', null],
  ['1/13/2027', null],
  ['4/1/27', null],
  ['', null],
])('%j is read as %s', (typed, day) => {
  expect(readTypedDay(typed)).toBe(day);
});
