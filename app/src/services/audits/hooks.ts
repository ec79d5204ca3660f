import type { CorrectiveAction } from '@hqms/domain/actions';
import type { AuditFilter, AuditItem } from '@hqms/domain/audits';
import { isSameValue, type Id } from '@hqms/domain/records';
import { useEffect, useState } from 'react';
import { childrenTopic, recordTopic, type Workspace } from '../../sync';
import { actionResource } from '../actions/resource';
import {
  useCount,
  useDerived,
  useHeld,
  useHeldChildren,
  useList,
  useRecord,
  useService,
  useWorkspace,
} from '../core';
import type { DerivedOptions, ListOptions, ListRead, Read } from '../core';
import { auditResource, isDetailCurrent, itemResource, itemsOf, withProgress } from './resource';
import type { HeldAudit, WholeAudit } from './resource';
import { noteKey, type NoteDraft } from './roundWrites';
import { auditWritesOf, type AuditWrites } from './writes';

export const useAuditWrites = (): AuditWrites => useService(auditWritesOf);

const partsOf = (id: Id | undefined): string[] =>
  ['auditItem' as const, 'correctiveAction' as const].map((entity) => childrenTopic(entity, id ?? ''));

/** The audit alone. Its `tally` and counts lag, but an answer does not redraw the caller. */
export function useAuditRecord(id: Id | undefined): Read<WholeAudit> {
  const { records } = useWorkspace();
  const isWhole = (audit: HeldAudit): boolean =>
    audit.questions !== undefined &&
    (!audit.startedAt || records.idsWithin('auditItem', audit.id).length > 0);
  return useRecord(auditResource, id, isWhole) as Read<WholeAudit>;
}

/** The audit with its live `tally` and counts. This read brings its items and actions too. */
export function useAudit(id: Id | undefined): Read<WholeAudit> {
  const read = useAuditRecord(id);
  const audit = read.data;
  return {
    ...read,
    data: useDerived(partsOf(id), (workspace) => audit && withProgress(workspace, audit), [audit]),
  };
}

const rows = new WeakMap<HeldAudit, HeldAudit>();

/** The same object for as long as it reads the same, so that a memoised card does not redraw. */
function rowOf(workspace: Workspace, audit: HeldAudit): HeldAudit {
  if (!isDetailCurrent(audit) && workspace.outbox.countAbout(audit.id) === 0) return audit;
  const next = withProgress(workspace, audit);
  const last = rows.get(audit) ?? audit;
  const progress = (one: HeldAudit): unknown => [one.tally, one.actionCount, one.verifiedCount];
  if (isSameValue(progress(last), progress(next))) return last;
  rows.set(audit, next);
  return next;
}

export function useAudits(filter: AuditFilter, options?: ListOptions): ListRead<HeldAudit> {
  const list = useList(auditResource, filter, options);
  const items = useDerived(
    ['auditItem', 'correctiveAction'],
    (workspace) => list.items.map((audit) => rowOf(workspace, audit)),
    [list.items],
  );
  return { ...list, items };
}

export const useAuditCount = (filter: AuditFilter, options?: ListOptions): number | undefined =>
  useCount(auditResource, filter, options);

/** In checklist order. An item that has not changed stays the same object. */
export const useAuditItems = (auditId: Id | undefined): AuditItem[] =>
  useDerived([childrenTopic('auditItem', auditId ?? '')], (workspace) => itemsOf(workspace, auditId ?? ''));

/** Redraws its caller only when this item changes. */
export const useAuditItem = (id: Id | undefined): AuditItem | undefined => useHeld(itemResource, id);

/** Redraws its caller only when what `select` picks of the item changes. `select` may use nothing but `inputs`. */
export function useOfItem<T>(
  id: Id,
  select: (item: AuditItem) => T,
  inputs: unknown[] = [],
  options?: DerivedOptions,
): T | undefined {
  const read = ({ records }: Workspace): T | undefined => {
    const item = records.get<AuditItem>('auditItem', id);
    return item && select(item);
  };
  return useDerived([recordTopic('auditItem', id)], read, inputs, options);
}

/** The same for all of an audit's items and actions, which come in no order. */
export function useOfParts<T>(
  auditId: Id,
  select: (items: readonly AuditItem[], actions: readonly CorrectiveAction[]) => T,
  inputs: unknown[] = [],
  options?: DerivedOptions,
): T {
  const read = ({ records }: Workspace): T =>
    select(
      records.children<AuditItem>('auditItem', auditId),
      records.children<CorrectiveAction>('correctiveAction', auditId),
    );
  return useDerived(partsOf(auditId), read, inputs, options);
}

/** The actions of an audit, or of one of its items. */
export const useActionsOf = (id: Id | undefined): readonly CorrectiveAction[] =>
  useHeldChildren(actionResource, id);

export interface ItemNote {
  text: string;
  /** Call it on every keystroke: the text then outlives the app. */
  change: (text: string) => void;
  /** Call it on blur. It also happens when the field leaves the screen. */
  save: () => Promise<void>;
}

export function useItemNote(item: AuditItem): ItemNote {
  const { drafts } = useWorkspace();
  const writes = useAuditWrites();
  const [, redraw] = useState('');
  const { id } = item;
  // A failure leaves the draft in place, and a full disk shows in the sync banner.
  useEffect(() => () => void writes.saveNote(id).catch(() => undefined), [writes, id]);
  return {
    text: drafts.get<NoteDraft>(noteKey(id))?.note ?? item.note,
    change: (text) => {
      void writes.draftNote(item, text).catch(() => undefined);
      redraw(id + text);
    },
    save: () => writes.saveNote(id),
  };
}
