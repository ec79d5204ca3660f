import { expect, test, vi } from 'vitest';
import { RoundController } from './controller';

vi.mock('../../../services/core', () => ({ isRefusal: () => false }));

test('Undo, pressed while an answer is still being written, takes back that answer and then the one before', async () => {
  const items = new Map(['a', 'b'].map((id) => [id, { id, section: null, result: 'pending' }]));
  const writes = {
    async answer({ id }: { id: string }, result: string) {
      items.set(id, { id, section: null, result });
      await new Promise((resolve) => setTimeout(resolve, 10));
    },
  };
  const records = { get: (_: string, id: string) => items.get(id) };
  const controller = new RoundController('audit', records as never, writes as never, () => undefined);
  const results = () => [...items.values()].map(({ result }) => result);

  await controller.answer(items.get('a') as never, 'compliant');
  void controller.answer(items.get('b') as never, 'na');
  const undoing = [controller.undo(), controller.undo()];
  await undoing[0];
  expect(results()[1]).toBe('pending');
  await undoing[1];
  expect(results()).toEqual(['pending', 'pending']);
  expect(controller.view.state.steps).toEqual([]);
});
