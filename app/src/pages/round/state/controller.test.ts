import { expect, test, vi } from 'vitest';
import { takingTurns } from '../../../sync/turns';
import { RoundController } from './controller';

vi.mock('../../../services/core', () => ({ isRefusal: () => false }));

/** Two items, on a disk that takes one write at a time and is slower than a finger. */
function slowRound() {
  const items = new Map(['a', 'b'].map((id) => [id, { id, section: null, result: 'pending' }]));
  const inTurn = takingTurns();
  const store = (some: { id: string }[], result: string) =>
    inTurn(async () => {
      for (const { id } of some) items.set(id, { id, section: null, result });
      await new Promise((resolve) => setTimeout(resolve, 10));
    });
  const writes = {
    answer: (item: { id: string }, result: string) => store([item], result),
    answerAll: (some: { id: string }[], _from: string, to: string) => store(some, to),
  };
  const records = { get: (_: string, id: string) => items.get(id), children: () => [...items.values()] };
  const controller = new RoundController('audit', records as never, writes as never, () => undefined);
  return {
    controller,
    tap: (id: string, result: 'compliant' | 'na') => controller.answer(items.get(id) as never, result),
    results: () => [...items.values()].map(({ result }) => result),
  };
}

test('Undo, pressed while an answer is still being written, takes back that answer and then the one before', async () => {
  const { controller, tap, results } = slowRound();
  await tap('a', 'compliant');
  void tap('b', 'na');
  const undoing = [controller.undo(), controller.undo()];
  await undoing[0];
  expect(results()[1]).toBe('pending');
  await undoing[1];
  expect(results()).toEqual(['pending', 'pending']);
  expect(controller.view.state.steps).toEqual([]);
});

test('Undo retraces quick taps on one item, one at a time', async () => {
  const { controller, tap, results } = slowRound();
  await Promise.all([tap('a', 'compliant'), tap('a', 'na'), tap('a', 'compliant')]);
  for (const earlier of ['na', 'compliant', 'pending']) {
    await controller.undo();
    expect(results()[0]).toBe(earlier);
  }
});

test('Rest of section N/A leaves out an answer still being written, and an Undo straight after takes only itself back', async () => {
  const { controller, tap, results } = slowRound();
  const [, marked] = await Promise.all([tap('a', 'na'), controller.markRestNa(null), controller.undo()]);
  expect(marked).toBe(1);
  expect(results()).toEqual(['na', 'pending']);
});
