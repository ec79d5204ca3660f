import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueEntry } from './entry';

const PAGE_SIZE = 32;

export interface QueueState {
  /** In pages by `seq`, so that a change copies one short array however long the queue is. */
  pages: Record<number, QueueEntry[]>;
  count: number;
  parked: number;
}

const initialState: QueueState = { pages: {}, count: 0, parked: 0 };

const pageOf = (seq: number): number => Math.floor(seq / PAGE_SIZE);

export const entryAt = (queue: QueueState, seq: number): QueueEntry | undefined =>
  queue.pages[pageOf(seq)]?.find((entry) => entry.seq === seq);

export const entriesOf = (queue: QueueState): QueueEntry[] => Object.values(queue.pages).flat();

function replaced(queue: QueueState, seq: number, entry: QueueEntry | undefined): QueueState {
  const old = entryAt(queue, seq);
  const number = pageOf(seq);
  const others = (queue.pages[number] ?? []).filter((one) => one !== old);
  const page = entry ? [...others, entry].sort((a, b) => a.seq - b.seq) : others;
  const pages = { ...queue.pages, [number]: page };
  if (page.length === 0) delete pages[number];
  return {
    pages,
    count: queue.count + Number(Boolean(entry)) - Number(Boolean(old)),
    parked: queue.parked + Number(entry?.state === 'parked') - Number(old?.state === 'parked'),
  };
}

const plain = (draft: object): QueueState => original(draft) as QueueState;

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    loaded: (_, { payload }: PayloadAction<QueueEntry[]>) =>
      payload.reduce((queue, entry) => replaced(queue, entry.seq, entry), initialState),
    saved: (queue, { payload }: PayloadAction<QueueEntry>) => replaced(plain(queue), payload.seq, payload),
    removed: (queue, { payload }: PayloadAction<number>) => replaced(plain(queue), payload, undefined),
  },
});
