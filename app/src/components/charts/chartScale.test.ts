import fc from 'fast-check';
import { expect, test } from 'vitest';
import { axisTicks, unbrokenRuns } from './chartScale';

test('the axis encloses any scores in a few round steps, within 0 to 100', () => {
  const scores = fc.array(fc.integer({ min: 0, max: 1000 }).map((tenths) => tenths / 10));
  const holds = fc.property(scores, (values) => {
    const ticks = axisTicks(values, 100);
    expect(ticks.length).toBeGreaterThanOrEqual(2);
    expect(ticks.length).toBeLessThanOrEqual(7);
    expect(ticks[0]).toBeGreaterThanOrEqual(0);
    expect(ticks.at(-1)).toBeLessThanOrEqual(100);
    expect(values.filter((value) => value < ticks[0]! || value > ticks.at(-1)!)).toEqual([]);
  });
  fc.assert(holds, { seed: 1, numRuns: 1000 });
});

test('a month with no value breaks the line', () => {
  expect(unbrokenRuns([null, 1, 0, null, null, 3])).toEqual([[1, 0], [3]]);
});
