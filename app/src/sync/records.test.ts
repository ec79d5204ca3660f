import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Effect, QueueEntry } from '../redux';
import { Cache } from './cache';
import { applyEffect, type AnyRecord } from './effects';
import { Journal } from './journal';
import { Records } from './records';
import { recordTopic, Topics } from './topics';

const entity = 'auditItem';
const item = (id: string, values = {}) =>
  ({
    id,
    auditId: 'audit',
    version: 1,
    updatedAt: '1',
    note: '',
    photoIds: [],
    ...values,
  }) as unknown as AnyRecord;
const entry = (seq: number, effect: Effect) =>
  ({ seq, state: 'waiting', kind: 'edit', effects: [effect] }) as QueueEntry;

function cacheOn(records: Records, rows = new Map<string, string | null>()) {
  const disk = {
    read: async () => [],
    erase: async () => {},
    write: async (changes: Iterable<readonly [string, string | null]>) => {
      for (const [key, value] of changes) rows.set(key, value);
    },
  };
  const journal = new Journal(disk, () => {});
  return { cache: new Cache(records, journal, '', () => 0), journal, rows };
}

const ids = fc.constantFrom('a', 'b');
const effects = ids.chain((id) =>
  fc.oneof(
    fc.constant<Effect>({ kind: 'create', entity, id, values: item(id) }),
    fc.constant<Effect>({ kind: 'remove', entity, id }),
    fc.string().map((note): Effect => ({ kind: 'set', entity, id, values: { note } })),
    fc
      .tuple(fc.constantFrom('addPhoto', 'dropPhoto'), ids)
      .map(([kind, photoId]): Effect => ({ kind, entity, id, field: 'photoIds', photoId })),
  ),
);

test('the view, kept step by step, is always the server’s record with the queue applied in order', () => {
  const steps = fc.array(
    fc.oneof(
      fc.record({ put: fc.nat(8), effect: effects }),
      fc.record({ lift: fc.nat(8) }),
      fc.record({ id: ids, said: fc.option(fc.string(), { nil: undefined }) }),
    ),
    { maxLength: 40 },
  );
  fc.assert(
    fc.property(steps, (list) => {
      const records = new Records(new Topics());
      const queue: (QueueEntry | undefined)[] = [];
      for (const step of list) {
        if ('id' in step) {
          records.setSaid(
            entity,
            step.id,
            step.said === undefined ? undefined : item(step.id, { note: step.said }),
          );
        } else {
          const seq = ('put' in step ? step.put : step.lift) + 1;
          const old = queue[seq];
          if (old) records.lift(old);
          const next = (queue[seq] = 'put' in step ? entry(seq, step.effect) : undefined);
          if (next) records.lay(next);
        }
        const pending = queue.flatMap((one) => one?.effects ?? []);
        const expected = ['a', 'b'].map((id) =>
          pending.filter((effect) => effect.id === id).reduce(applyEffect, records.said(entity, id)),
        );
        expect([records.get(entity, 'a'), records.get(entity, 'b')]).toEqual(expected);
        expect(new Set(records.children(entity, 'audit'))).toEqual(new Set(expected.filter(Boolean)));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a change is announced to its own record’s listeners alone', async () => {
  const topics = new Topics();
  const records = new Records(topics);
  const heard: string[] = [];
  for (const id of ['a', 'b']) records.setSaid(entity, id, item(id));
  for (const id of ['a', 'b']) topics.subscribe(recordTopic(entity, id), () => heard.push(id));
  records.lay(entry(1, { kind: 'set', entity, id: 'b', values: { note: 'x' } }));
  await Promise.resolve();
  expect(heard).toEqual(['b']);
});

test('replies in any order leave the newest record', () => {
  const history = [
    item('a'),
    item('a', { updatedAt: '2', photoIds: ['p'] }),
    item('a', { version: 2, updatedAt: '3' }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(history, { minLength: 1 }), (replies) => {
      const records = new Records(new Topics());
      const { cache } = cacheOn(records);
      for (const reply of replies) cache.absorb(entity, reply, cache.tick());
      expect(records.get(entity, 'a')).toEqual(history.filter((one) => replies.includes(one)).at(-1));
    }),
    { seed: 1 },
  );
});

test('a slow read brings back neither a removed record nor a removed photo', () => {
  const records = new Records(new Topics());
  const { cache } = cacheOn(records);
  const old = [item('a'), item('b', { photoIds: ['p'] })];
  for (const record of old) cache.absorb(entity, record, cache.tick());
  const askedAt = cache.tick();
  const writes: Effect[] = [
    { kind: 'remove', entity, id: 'a' },
    { kind: 'dropPhoto', entity, id: 'b', field: 'photoIds', photoId: 'p' },
  ];
  cache.settle(writes, entity, undefined, cache.tick());
  for (const record of old) cache.absorb(entity, record, askedAt);
  expect(records.all(entity)).toEqual([item('b')]);
});

test('a patient reference shows, but is never stored', async () => {
  const records = new Records(new Topics());
  const { cache, journal, rows } = cacheOn(records);
  cache.absorb('complaint', item('a', { patientRef: 'MRN-1' }), cache.tick());
  await journal.flush();
  expect(records.get('complaint', 'a')?.patientRef).toBe('MRN-1');
  expect([...rows.values()]).toEqual([expect.not.stringContaining('MRN-1')]);
});
