import { requireWithdrawable } from '@hqms/domain/actions';
import { addFinding, editItem, mayRunAudits } from '@hqms/domain/audits';
import type { AuditItem, ItemEdit, NewFinding, Result } from '@hqms/domain/audits';
import { requireAllowed } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import type { Workspace } from '../../sync';
import { actionResource } from '../actions/resource';
import { writesOf, type Batch, type Label } from '../core/writes';
import { auditName, itemName, shortened } from './labels';
import { actionsOf, auditResource, itemResource, withProgress } from './resource';

export interface RoundWrites {
  /**
   * Shows at once, and resolves when it is on disk.
   * Leaving non-compliant is refused while the item has actions, unless `withdrawActions` is set.
   */
  answer: (item: AuditItem, result: Result, options?: { withdrawActions?: boolean }) => Promise<AuditItem>;
  /** Stores the answers together. An item that no longer reads `from` is left alone. */
  answerAll: (items: readonly AuditItem[], from: Result, to: Result) => Promise<void>;
  grade: (item: AuditItem, grade: AuditItem['grade']) => Promise<AuditItem>;
  /** `opened` is the item as it was when typing began. */
  note: (opened: AuditItem, note: string) => Promise<AuditItem>;
  /** Keeps a note that is being typed, durably, without queueing it. */
  draftNote: (item: AuditItem, note: string) => Promise<void>;
  /** Queues the item's drafted note, if it has one. */
  saveNote: (itemId: Id) => Promise<void>;
  addFinding: (input: NewFinding) => Promise<AuditItem>;
}

export interface NoteDraft {
  opened: AuditItem;
  note: string;
}

const NOTE = 'note/';

export const noteKey = (itemId: Id): string => NOTE + itemId;

/** Queues the notes that were being typed when the app last stopped. One that cannot be stays a draft. */
export async function saveDraftedNotes(workspace: Workspace): Promise<void> {
  const { saveNote } = roundWritesOf(workspace);
  const keys = workspace.drafts.keys().filter((key) => key.startsWith(NOTE));
  await Promise.allSettled(keys.map((key) => saveNote(key.slice(NOTE.length))));
}

export function roundWritesOf(workspace: Workspace): RoundWrites {
  const { together } = writesOf(workspace);
  const { drafts } = workspace;

  function edit(
    batch: Batch,
    opened: AuditItem,
    values: Omit<ItemEdit, 'version'>,
    key: Label['key'],
    withdrawn: Id[] = [],
  ): AuditItem {
    const audit = batch.current(auditResource, opened.auditId);
    const remaining = actionsOf(workspace, opened.id).filter(({ id }) => !withdrawn.includes(id));
    return batch.edit(itemResource, opened, {
      label: { key, params: { item: itemName(opened), audit: auditName(workspace, audit) } },
      values,
      extra: { seenQuestion: opened.question },
      after: withdrawn,
      rule: (item, changes, { actor }) => {
        requireAllowed(mayRunAudits(actor));
        // A note that a colleague's Complete has overtaken is queued all the same, to be parked with its text.
        const isLateNote = changes.note !== undefined && drafts.get(noteKey(item.id)) !== undefined;
        return isLateNote ? { ...item, note: changes.note ?? '' } : editItem(item, changes, audit, remaining);
      },
    });
  }

  /** A tap is about the item as it now is, although the row that took it may be one tap behind. */
  function tapped(batch: Batch, seen: AuditItem): AuditItem {
    return { ...batch.current(itemResource, seen.id), version: seen.version, question: seen.question };
  }

  const note: RoundWrites['note'] = (opened, text) =>
    together((batch) => edit(batch, opened, { note: text }, 'sync.changes.itemNoted'));

  return {
    note,

    answer: (item, result, { withdrawActions = false } = {}) =>
      together(
        (batch) => {
          const doomed = withdrawActions && result !== 'nonCompliant' ? actionsOf(workspace, item.id) : [];
          for (const action of doomed) {
            const label: Label = {
              key: 'sync.changes.actionWithdrawn',
              params: { action: shortened(action.description) },
            };
            batch.remove(actionResource, action, { label, rule: requireWithdrawable });
          }
          return edit(
            batch,
            tapped(batch, item),
            { result },
            'sync.changes.itemAnswered',
            doomed.map(({ id }) => id),
          );
        },
        { preview: !withdrawActions },
      ),

    answerAll: (items, from, to) =>
      together((batch) => {
        for (const item of items.map((one) => tapped(batch, one))) {
          if (item.result === from) edit(batch, item, { result: to }, 'sync.changes.itemAnswered');
        }
      }),

    grade: (item, grade) =>
      together((batch) => edit(batch, tapped(batch, item), { grade }, 'sync.changes.itemGraded')),

    draftNote: (item, text) => {
      const opened = drafts.get<NoteDraft>(noteKey(item.id))?.opened ?? item;
      return drafts.set(noteKey(item.id), { opened, note: text } satisfies NoteDraft);
    },

    async saveNote(itemId) {
      const draft = drafts.get<NoteDraft>(noteKey(itemId));
      if (!draft) return;
      const saved = await together((batch) => {
        // Blur and leaving the screen may both ask for the same text.
        if (batch.current(itemResource, itemId).note === draft.note) return draft.opened;
        return edit(batch, draft.opened, { note: draft.note }, 'sync.changes.itemNoted');
      });
      const latest = drafts.get<NoteDraft>(noteKey(itemId));
      const opened = { ...saved, version: draft.opened.version, note: draft.note };
      await drafts.set(noteKey(itemId), latest && latest.note !== draft.note ? { ...latest, opened } : null);
    },

    addFinding: (input) =>
      together((batch) => {
        const audit = withProgress(workspace, batch.current(auditResource, input.auditId));
        return batch.create(itemResource, {
          label: {
            key: 'sync.changes.findingAdded',
            params: { item: shortened(input.question), audit: auditName(workspace, audit) },
          },
          body: input,
          after:
            workspace.records.said(auditResource.entity, audit.id)?.status === 'inProgress' ? [] : [audit.id],
          rule: (occasion) => {
            requireAllowed(mayRunAudits(occasion.actor));
            return addFinding(input, audit, occasion);
          },
        });
      }),
  };
}
