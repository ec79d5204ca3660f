import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { QueueEntry } from './entry';
import { entriesOf, entryAt, queueSlice } from './queueSlice';

const { actions, reducer } = queueSlice;

test('the paged queue reads like a plain ordered list, whatever is saved or removed', () => {
  const steps = fc.array(fc.tuple(fc.nat(130), fc.constantFrom('waiting', 'parked', null)), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, (list) => {
      const model: (QueueEntry | undefined)[] = [];
      let queue = queueSlice.getInitialState();
      for (const [seq, state] of list) {
        const entry = (model[seq] = state ? ({ seq, state } as QueueEntry) : undefined);
        queue = reducer(queue, entry ? actions.saved(entry) : actions.removed(seq));
        expect(entryAt(queue, seq)).toBe(entry);
      }
      const entries = model.filter((entry) => entry !== undefined);
      expect(entriesOf(queue)).toEqual(entries);
      expect(queue).toMatchObject({
        count: entries.length,
        parked: entries.filter(({ state }) => state === 'parked').length,
      });
    }),
    { seed: 1 },
  );
});
