import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bandOf, meanScore, scoreOf, sectionScores, tallyOf, totalOf } from './scoring';
import { RESULTS } from './types';

const SEEDED = { seed: 813, numRuns: 500 };

describe('a score', () => {
  it.each([
    [3, 4, 75],
    [6, 8, 75],
    [13, 16, 81.3],
    [23, 80, 28.8],
    [201, 400, 50.3],
    [1, 16, 6.3],
    [0, 5, 0],
    [5, 5, 100],
    [0, 0, null],
  ])('is, for %i of %i, %s', (compliant, scored, score) => {
    expect(scoreOf({ compliant, nonCompliant: scored - compliant })).toBe(score);
  });

  it('is the nearest tenth, with a half going up', () => {
    fc.assert(
      fc.property(fc.nat(2_000), fc.integer({ min: 1, max: 2_000 }), (compliant, nonCompliant) => {
        const scored = compliant + nonCompliant;
        const tenths = Math.round(scoreOf({ compliant, nonCompliant })! * 10);
        const twiceTheError = 2 * (tenths * scored - compliant * 1_000);
        expect(twiceTheError).toBeGreaterThan(-scored);
        expect(twiceTheError).toBeLessThanOrEqual(scored);
      }),
      SEEDED,
    );
  });

  it('is moved by neither N/A nor pending items', () => {
    const items = fc.array(fc.record({ result: fc.constantFrom(...RESULTS) }));
    fc.assert(
      fc.property(items, (all) => {
        const scored = all.filter(({ result }) => result === 'compliant' || result === 'nonCompliant');
        expect(scoreOf(tallyOf(all))).toBe(scoreOf(tallyOf(scored)));
        expect(totalOf(tallyOf(all))).toBe(all.length);
      }),
      SEEDED,
    );
  });

  it('is good from 85 and bad below 70', () => {
    expect([85, 84.9, 70, 69.9].map(bandOf)).toEqual(['good', 'fair', 'fair', 'bad']);
  });

  it('is worked out the same way for each section, in checklist order', () => {
    expect(
      sectionScores([
        { section: 'Security', result: 'compliant' },
        { section: 'Cold chain', result: 'na' },
        { section: 'Security', result: 'nonCompliant' },
        { section: null, result: 'nonCompliant' },
      ]),
    ).toEqual([
      { section: 'Security', score: 50 },
      { section: 'Cold chain', score: null },
      { section: null, score: 0 },
    ]);
  });
});

describe('a mean of scores', () => {
  it('counts 0.0 and leaves out an audit with no score', () => {
    expect(meanScore([100, null, 0])).toBe(50);
    expect(meanScore([null])).toBeNull();
  });

  it('rounds half up', () => expect(meanScore([28.7, 28.8])).toBe(28.8));
});
