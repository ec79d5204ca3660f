import { expect, test } from 'vitest';
import { simulate, type Events } from './simulation/simulation';

const WRITES_PER_SEED = 1000;
const FIRST_SEED = Number(process.env.HQMS_SIMULATION_SEED ?? 1);
const SEEDS = Math.ceil(Number(process.env.HQMS_SIMULATION_WRITES ?? 2000) / WRITES_PER_SEED);

test(
  'three tablets on a bad network lose nothing, double nothing and sign nothing wrongly',
  { timeout: SEEDS * 180_000 },
  async () => {
    const totals: Record<string, number> = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      const events: Events = await simulate(seed, WRITES_PER_SEED).catch((cause) => {
        throw new Error(`Seed ${seed} failed.`, { cause });
      });
      for (const [name, count] of Object.entries(events)) totals[name] = (totals[name] ?? 0) + count;
    }
    if (process.env.HQMS_SIMULATION_WRITES) console.table(totals);

    // A run in which some kind of trouble never came would prove nothing about it.
    expect(Object.keys(totals).filter((name) => totals[name] === 0)).toEqual([]);
  },
);
