import type { Change, QueueEntry, Values } from '../redux';
import type { Parts } from './parts';
import { withDependants } from './schedule';

const fresh = ({ newId, now }: Parts): Pick<QueueEntry, 'id' | 'at' | 'state' | 'error'> => ({
  id: newId(),
  at: now(),
  state: 'waiting',
  error: null,
});

const entryOf = (parts: Parts, change: Change): QueueEntry => ({
  ...change,
  ...fresh(parts),
  seq: parts.outbox.nextSeq(),
});

function only(values: Values, isWanted: (field: string) => boolean): Values {
  return Object.fromEntries(Object.entries(values).filter(([field]) => isWanted(field)));
}

/** Editing a record whose creation or edit was refused corrects that entry, and sends it again. */
function amend(parts: Parts, parked: QueueEntry, edit: Change): Promise<void> {
  const refused = Object.keys(parked.error?.problems ?? {}).map((path) => path.split(/[.[]/)[0]);
  // A create may not take every field that an edit does. The others follow as an edit.
  const fits = (field: string): boolean =>
    parked.kind === 'edit' || field in parked.body || refused.includes(field);
  const amended: QueueEntry = {
    ...parked,
    ...fresh(parts),
    body: { ...parked.body, ...only(edit.body, fits) },
    before: { ...edit.before, ...parked.before },
    effects: [...parked.effects, ...edit.effects],
  };
  const rest = only(edit.body, (field) => !fits(field));
  const follows = Object.keys(rest).length > 0 ? [entryOf(parts, { ...edit, body: rest })] : [];
  // Edits held behind it are older than this one, so they must not write over it.
  const overtaken = parts.outbox
    .about(parked.target.id)
    .filter(
      (entry) => entry.seq > parked.seq && entry.kind === 'edit' && entry.target.id === parked.target.id,
    )
    .map((entry) => ({
      ...entry,
      body: { ...entry.body, ...only(edit.body, (field) => field in entry.body) },
      effects: [...entry.effects, ...edit.effects],
    }));
  return parts.outbox.revise([amended, ...overtaken, ...follows]);
}

/** Repeating a refused verb replaces it: at the end of the queue, unless later entries build on it. */
function repeat(parts: Parts, parked: QueueEntry, change: Change): Promise<void> {
  const { outbox } = parts;
  const isBuiltOn =
    withDependants(parked, outbox.entries).length > 1 ||
    outbox
      .about(parked.target.id)
      .some(({ seq, target }) => seq > parked.seq && target.id === parked.target.id);
  if (isBuiltOn) return outbox.revise([{ ...change, ...fresh(parts), seq: parked.seq }]);
  return outbox.revise([entryOf(parts, change)], [parked]);
}

export async function discard({ outbox, photos }: Parts, entry: QueueEntry): Promise<void> {
  const doomed = withDependants(entry, outbox.entries);
  await outbox.revise([], doomed);
  for (const { kind, target } of doomed) if (kind === 'upload') await photos.forget(target.id);
}

/** How a change is taken in when an entry for its record has stopped. Null when it simply joins the queue. */
function mending(parts: Parts, change: Change): (() => Promise<void>) | null {
  const { outbox } = parts;
  const { kind, path, target } = change;
  if (kind === 'remove') {
    const made = outbox
      .about(target.id)
      .find((entry) => entry.target.id === target.id && (entry.kind === 'create' || entry.kind === 'upload'));
    if (made && (made.state === 'parked' || outbox.isHeld(made))) return () => discard(parts, made);
  }
  for (const parked of outbox.parkedOn(target.id)) {
    if (kind === 'edit' && (parked.kind === 'create' || parked.kind === 'edit')) {
      return () => amend(parts, parked, change);
    }
    if (kind === parked.kind && path === parked.path) return () => repeat(parts, parked, change);
  }
  return null;
}

export interface WriteOptions {
  /** Shows the changes while the disk is still writing them. For a tap whose loss would be seen and redone. */
  preview?: boolean;
}

/** Resolves once the changes are on disk. */
export async function enqueue(
  parts: Parts,
  changes: readonly Change[],
  options?: WriteOptions,
): Promise<void> {
  if (changes.some((change) => mending(parts, change))) {
    for (const change of changes)
      await (mending(parts, change)?.() ?? parts.outbox.append([entryOf(parts, change)]));
  } else if (changes.length > 0) {
    await parts.outbox.append(
      changes.map((change) => entryOf(parts, change)),
      options,
    );
  }
}
