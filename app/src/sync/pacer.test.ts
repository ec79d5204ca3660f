import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAppStore, linkSlice } from '../redux';
import { Pacer } from './pacer';
import type { Workspace } from './workspace';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function paced({ isInForeground = true } = {}) {
  const outbox: { next?: object } = { next: { state: 'waiting' } };
  const drain = vi.fn(async () => 'retryLater');
  const poll = vi.fn(async () => true);
  const prefetch = vi.fn(async () => {});
  const store = createAppStore();
  const reads = { inBackground: (job: () => unknown) => job() };
  const workspace = { store, outbox, sender: { drain }, poll, reads } as unknown as Workspace;
  const pacer = new Pacer(workspace, { prefetch, isInForeground: () => isInForeground });
  return { pacer, store, drain, poll, prefetch };
}

test('a failing send backs off to about twice a minute, and never gives up', async () => {
  const { drain, store } = paced();
  await vi.advanceTimersByTimeAsync(3_600_000);
  drain.mockClear();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(drain.mock.calls.length).toBeGreaterThanOrEqual(19);
  expect(drain.mock.calls.length).toBeLessThanOrEqual(27);
  expect(store.getState().link.stalled).toBe(true);
});

test('any request that gets through ends the wait', async () => {
  const { drain, store } = paced();
  await vi.advanceTimersByTimeAsync(120_000);
  drain.mockClear();
  for (const online of [false, true]) store.dispatch(linkSlice.actions.changed({ online }));
  expect(drain).toHaveBeenCalledOnce();
});

test('the working set is fetched less often than the poll', async () => {
  const { poll, prefetch } = paced();
  await vi.advanceTimersByTimeAsync(60_000);
  expect([poll.mock.calls.length, prefetch.mock.calls.length]).toEqual([8, 2]);
});

test('an app in the background sends but does not poll, and a stopped one leaves no timer', async () => {
  const { pacer, drain, poll } = paced({ isInForeground: false });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(drain).toHaveBeenCalled();
  expect(poll).not.toHaveBeenCalled();
  pacer.stop();
  expect(vi.getTimerCount()).toBe(0);
});

test('a request that hangs is shown as such long before it times out', async () => {
  const { pacer, drain, store } = paced();
  drain.mockResolvedValueOnce('done').mockReturnValue(new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(0);
  pacer.wake();
  await vi.advanceTimersByTimeAsync(500);
  expect(store.getState().link.stalled).toBe(false);
  await vi.advanceTimersByTimeAsync(1000);
  expect(store.getState().link.stalled).toBe(true);
});
