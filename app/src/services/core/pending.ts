import type { Id } from '@hqms/domain/records';
import { useMemo } from 'react';
import { entriesOf, type LinkState, type QueueEntry } from '../../redux';
import { queueTopic, STOPPAGES } from '../../sync';
import { useAppState, useDerived, useWorkspace } from './context';

export interface SyncStatus extends LinkState {
  /** Every change that has not reached the server, parked ones included. */
  pending: number;
  parked: number;
}

export function useSyncStatus(): SyncStatus {
  const link = useAppState((state) => state.link);
  const pending = useAppState(({ queue }) => queue.count);
  const parked = useAppState(({ queue }) => queue.parked);
  return { ...link, pending, parked };
}

export function usePendingChanges(): QueueEntry[] {
  const queue = useAppState((state) => state.queue);
  return useMemo(() => entriesOf(queue), [queue]);
}

/** The entry at which the queue waits for the user's choice. */
export function useConflict(): QueueEntry | undefined {
  return useDerived([STOPPAGES], ({ outbox }) => outbox.stopped.find((entry) => entry.state === 'conflict'));
}

export interface RecordSync {
  /** A change to the record, or to one of its parts, has not reached the server. */
  waiting: boolean;
  /** Those that the server refused, each with its `error` and the typed values in `body`. */
  parked: QueueEntry[];
}

export function useRecordSync(id: Id | undefined): RecordSync {
  return useDerived([queueTopic(id ?? '')], ({ outbox }) => ({
    waiting: outbox.countAbout(id ?? '') > 0,
    parked: outbox.stopped.filter(
      ({ state, target, parents }) =>
        state === 'parked' && id !== undefined && [target.id, ...parents].includes(id),
    ),
  }));
}

export interface Draft<T> {
  /** What was stored when the component first asked for this key. */
  initial: T | undefined;
  /** Call it on every keystroke. A full disk shows in the sync banner. */
  save: (value: T) => void;
  clear: () => void;
}

/** Typed text that outlives the app. End the key with the record's id, and keep `patientRef` out of it. */
export function useDraft<T>(key: string): Draft<T> {
  const { drafts } = useWorkspace();
  return useMemo(() => {
    const set = (value: T | null): void => void drafts.set(key, value).catch(() => undefined);
    return { initial: drafts.get<T>(key), save: set, clear: () => set(null) };
  }, [drafts, key]);
}
