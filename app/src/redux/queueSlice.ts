import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueEntry } from './entry';

const PAGE_SIZE = 32;

export interface QueueState {
  /** In pages by `seq`, none of them empty, so that a change copies two short arrays and not one long one. */
  pages: QueueEntry[][];
  count: number;
  parked: number;
}

const initialState: QueueState = { pages: [], count: 0, parked: 0 };

const pageOf = (seq: number): number => Math.floor(seq / PAGE_SIZE);

/** Where the page for `seq` is, or would go. */
function locate({ pages }: QueueState, seq: number): { index: number; page: QueueEntry[] } {
  const found = pages.findIndex(([first]) => pageOf(first?.seq ?? 0) >= pageOf(seq));
  const page = pages[found] ?? [];
  const isIt = pageOf(page[0]?.seq ?? 0) === pageOf(seq);
  return { index: found < 0 ? pages.length : found, page: isIt ? page : [] };
}

export const entryAt = (queue: QueueState, seq: number): QueueEntry | undefined =>
  locate(queue, seq).page.find((entry) => entry.seq === seq);

export const entriesOf = (queue: QueueState): QueueEntry[] => queue.pages.flat();

function replaced(queue: QueueState, seq: number, entry: QueueEntry | undefined): QueueState {
  const { index, page } = locate(queue, seq);
  const old = page.find((one) => one.seq === seq);
  const others = page.filter((one) => one !== old);
  const next = entry ? [...others, entry].sort((a, b) => a.seq - b.seq) : others;
  const pages = [...queue.pages];
  pages.splice(index, page.length > 0 ? 1 : 0, ...(next.length > 0 ? [next] : []));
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
