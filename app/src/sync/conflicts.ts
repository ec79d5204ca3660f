import { isSameValue, type Stored } from '@hqms/domain/records';
import type { QueueEntry, Values } from '../redux';
import type { AnyRecord } from './effects';
import { discard } from './enqueue';
import type { Parts } from './parts';

export const theirsIn = (entry: QueueEntry): AnyRecord | undefined =>
  entry.error?.current as AnyRecord | undefined;

/** The values that the entry gives its own record. */
export function mineIn({ effects, target }: QueueEntry): Values {
  const own = effects.map((effect) => (effect.id === target.id && 'values' in effect ? effect.values : {}));
  return Object.assign({}, ...own) as Values;
}

/** The fields that the user set, leaving out those that follow from them. */
export const editedFields = (entry: QueueEntry): string[] =>
  Object.keys(mineIn(entry)).filter((field) => field in entry.body);

/** True when a colleague has made the very same edit, so that there is nothing to choose. */
export function isAlreadySo(entry: QueueEntry, theirs: AnyRecord): boolean {
  const mine = Object.entries(mineIn(entry));
  return (
    entry.kind === 'edit' &&
    mine.length > 0 &&
    mine.every(([field, value]) => isSameValue(value, theirs[field]))
  );
}

function resent({ newId }: Parts, entry: QueueEntry, { version }: Stored, extra?: Values | null): QueueEntry {
  return { ...entry, id: newId(), version, body: { ...entry.body, ...extra }, state: 'waiting', error: null };
}

/** The user has now seen `theirs`, so later edits that dispute nothing else in it need not ask again. */
function followers({ outbox, chains }: Parts, decided: QueueEntry, theirs: AnyRecord): QueueEntry[] {
  const { id } = decided.target;
  const base = (entry: QueueEntry): number => chains.advance(id, entry.version ?? 0);
  const settled = new Set(editedFields(decided));
  const moved: QueueEntry[] = [];
  for (const entry of outbox.about(id)) {
    if (entry.seq <= decided.seq || entry.target.id !== id || base(entry) !== base(decided)) continue;
    const fields = editedFields(entry);
    const isUndisputed = (field: string): boolean =>
      settled.has(field) || (field in entry.before && isSameValue(entry.before[field], theirs[field]));
    if (entry.kind !== 'edit' || !fields.every(isUndisputed)) break;
    for (const field of fields) settled.add(field);
    moved.push({ ...entry, version: theirs.version });
  }
  return moved;
}

export async function keepMine(parts: Parts, entry: QueueEntry): Promise<void> {
  const theirs = theirsIn(entry);
  if (!theirs || !entry.keepMine) return;
  await parts.outbox.revise([
    resent(parts, entry, theirs, entry.keepMine),
    ...followers(parts, entry, theirs),
  ]);
}

export async function takeTheirs(parts: Parts, entry: QueueEntry): Promise<void> {
  const theirs = theirsIn(entry);
  if (theirs && entry.survivesTakeTheirs) await parts.outbox.revise([resent(parts, entry, theirs)]);
  else await discard(parts, entry);
}

export function dropAsAlreadySo(parts: Parts, entry: QueueEntry, theirs: AnyRecord): Promise<void> {
  return parts.outbox.revise(followers(parts, entry, theirs), [entry]);
}
