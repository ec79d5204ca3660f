import type { Id } from '@hqms/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { entriesOf, linkSlice, type LinkState, type QueueEntry } from '../../redux';
import { QUEUE, queueTopic, STOPPAGES, withDependants, type Workspace } from '../../sync';
import { useAppState, useDerived, useWorkspace } from './context';

export interface SyncStatus extends LinkState {
  /** Every change that has not reached the server, parked ones included. */
  pending: number;
  parked: number;
}

/** The status without its pending count, which moves with every tap. */
export function useLink(): Omit<SyncStatus, 'pending'> {
  const link = useAppState((state) => state.link);
  return { ...link, parked: useAppState(({ queue }) => queue.parked) };
}

/** An answer that is still being written to disk is unsent, but not yet stored. */
export const useQueueLength = (which: 'stored' | 'unsent'): number =>
  useDerived([QUEUE], ({ outbox }) => outbox[which], [which]);

export function useSyncStatus(): SyncStatus {
  return { ...useLink(), pending: useQueueLength('stored') };
}

export function usePendingChanges(): QueueEntry[] {
  const queue = useAppState((state) => state.queue);
  return useMemo(() => entriesOf(queue), [queue]);
}

export interface Conflict {
  /** The entry at which the queue waits for the user's choice. */
  entry: QueueEntry | undefined;
  isPostponed: boolean;
  setPostponed: (postponed: boolean) => void;
}

export function useConflict(): Conflict {
  const { store } = useWorkspace();
  const entry = useDerived([STOPPAGES], ({ outbox }) =>
    outbox.stopped.find((one) => one.state === 'conflict'),
  );
  return {
    entry,
    isPostponed: useAppState(({ link }) => link.postponed === entry?.id),
    setPostponed: (postponed) =>
      void store.dispatch(linkSlice.actions.changed({ postponed: postponed && entry ? entry.id : null })),
  };
}

/** How many later changes would go with this one if it were discarded. */
export const dependantsOf = ({ outbox }: Workspace, entry: QueueEntry): number =>
  withDependants(entry, outbox.entries).length - 1;

/** A stored label in the user's language. */
export function useLabelText(): (entry: QueueEntry) => string {
  const { t } = useTranslation();
  return ({ label }) => t(label.key, { replace: label.params, defaultValue: t('sync.changes.unknown') });
}

export interface RecordSync {
  /** A change to the record, or to one of its parts, has not reached the server. */
  waiting: boolean;
  /** Those that the server refused, each with its `error` and the typed values in `body`. */
  parked: QueueEntry[];
}

const parkedAbout = ({ outbox }: Workspace, id: Id | undefined): QueueEntry[] =>
  outbox.stopped.filter(
    ({ state, target, parents }) =>
      state === 'parked' && id !== undefined && [target.id, ...parents].includes(id),
  );

/** A new object whenever an entry for the record moves, and only then. */
export const useRecordSync = (id: Id | undefined): RecordSync =>
  useDerived([queueTopic(id ?? '')], (workspace) => ({
    waiting: workspace.outbox.countAbout(id ?? '') > 0,
    parked: parkedAbout(workspace, id),
  }));

/** Its `parked` alone, so that a change which is merely waiting does not redraw the caller. */
export const useParked = (id: Id | undefined): QueueEntry[] =>
  useDerived([queueTopic(id ?? '')], (workspace) => parkedAbout(workspace, id));

/** A record's mark. Online, a change is gone in a moment, and marking it would only make its row flicker. */
export function useRecordMark(id: Id | undefined): 'parked' | 'waiting' | null {
  const { waiting, parked } = useRecordSync(id);
  const isStalled = useAppState(
    ({ link, queue }) => waiting && (!link.online || link.stalled || queue.parked > 0),
  );
  const hasConflict = useConflict().entry !== undefined;
  if (parked.length > 0) return 'parked';
  return waiting && (isStalled || hasConflict) ? 'waiting' : null;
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
