import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Topics } from '../../sync/topics';
import { Derivation } from './derivation';
import { Stage } from './stage';

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', (draw: () => void) => setTimeout(draw, 16));
});
afterEach(() => {
  vi.runAllTimers();
  vi.useRealTimers();
});

function watch({ isLate = false } = {}) {
  const topics = new Topics();
  const stage = new Stage(true);
  let source = ['a'];
  const derivation = new Derivation(topics, ['letters'], stage, isLate, () => [...source]);
  const listener = vi.fn();
  const first = derivation.get();
  const stop = derivation.subscribe(listener);
  async function change(...letters: string[]) {
    source = letters;
    topics.touch('letters');
    await Promise.resolve();
  }
  return { stage, get: derivation.get, first, listener, stop, change };
}

test('an array of the same members is no change', async () => {
  const { get, first, change } = watch();
  await change('a');
  expect(get()).toBe(first);
  await change('a', 'b');
  expect(get()).toEqual(['a', 'b']);
});

test('a covered screen hears once, when it shows again', async () => {
  const { stage, get, listener, change } = watch();
  stage.set(false);
  await change('b');
  await change('c');
  expect(listener).not.toHaveBeenCalled();
  stage.set(true);
  expect(listener).toHaveBeenCalledOnce();
  expect(get()).toEqual(['c']);
});

test('a late value stands still for a moment, and then takes the latest change', async () => {
  const { get, listener, change } = watch({ isLate: true });
  await change('b');
  await change('c');
  expect(get()).toEqual(['a']);
  vi.runAllTimers();
  expect(listener).toHaveBeenCalledOnce();
  expect(get()).toEqual(['c']);
});

test('a listener that has left is told nothing that it was due', async () => {
  const { listener, stop, change } = watch({ isLate: true });
  await change('b');
  stop();
  vi.runAllTimers();
  expect(listener).not.toHaveBeenCalled();
});
