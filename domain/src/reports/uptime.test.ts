import fc from 'fast-check';
import { expect, it } from 'vitest';
import { uptimeSamples } from './uptime';

const HOUR = 3_600_000;
const FIRST = Date.parse('2025-01-30T00:00:00Z');
const at = (hour: number) => new Date(FIRST + hour * HOUR).toISOString();

it('agrees with counting each hour, however the spells overlap', () => {
  const spell = fc.record({ start: fc.nat(120), length: fc.option(fc.nat(60)) });
  const agrees = fc.property(
    fc.array(spell, { maxLength: 6 }),
    fc.integer({ min: 25, max: 150 }),
    (spells, now) => {
      const downtime = spells.map(({ start, length }) => ({
        downtimeStart: at(start),
        downtimeEnd: length === null ? null : at(start + length),
        earlierDowntime: [],
      }));
      const asset = { departmentId: null, commissionedAt: '2020-01-01', retiredAt: null, downtime };
      const samples = uptimeSamples(
        [asset],
        { from: '2025-01-31', to: '2025-02-02' },
        { now: at(now), timeZone: 'UTC' },
      );

      const hours = Array.from({ length: Math.min(now, 96) - 24 }, (_, index) => 24 + index);
      const up = hours.filter(
        (hour) => !spells.some(({ start, length }) => hour >= start && hour < start + (length ?? Infinity)),
      );
      const total = (field: 'part' | 'whole') =>
        samples.reduce((sum, sample) => sum + sample[field], 0) / HOUR;
      expect([total('part'), total('whole')]).toEqual([up.length * 100, hours.length]);
    },
  );
  fc.assert(agrees, { seed: 6 });
});

it('measures a month by the local clock, and stops at retirement', () => {
  const asset = {
    departmentId: null,
    commissionedAt: '2020-01-01',
    retiredAt: '2025-04-02T04:00:00.000Z',
    downtime: [],
  };
  const clock = { now: '2025-06-01T00:00:00.000Z', timeZone: 'America/New_York' };
  const samples = uptimeSamples([asset], { from: '2025-03-01', to: '2025-05-31' }, clock);
  expect(samples.map(({ date, whole }) => [date, whole / HOUR])).toEqual([
    ['2025-03-01', 743],
    ['2025-04-01', 24],
  ]);
});
