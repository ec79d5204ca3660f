import type { Id, Stored } from '@hqms/domain/records';
import type { Effect, QueueEntry, Values } from '../redux';

export type AnyRecord = Stored & Values;

/** The fields by which a record names what it is part of. */
const PARENT_FIELDS = ['auditId', 'sourceId', 'documentId', 'versionId', 'equipmentId', 'programId'];

export function parentsOf(record: object | undefined): Id[] {
  return PARENT_FIELDS.map((field) => (record as Values | undefined)?.[field]).filter(
    (id) => typeof id === 'string',
  );
}

/** Applying an effect twice changes nothing, since the server may have it before its reply arrives. */
export function applyEffect(record: AnyRecord | undefined, effect: Effect): AnyRecord | undefined {
  if (effect.kind === 'create') return record ?? (effect.values as AnyRecord);
  if (effect.kind === 'remove' || !record) return undefined;
  if ('values' in effect) return { ...record, ...effect.values };

  const ids = record[effect.field] as Id[];
  const adds = effect.kind === 'addPhoto';
  if (ids.includes(effect.photoId) === adds) return record;
  const next = adds ? [...ids, effect.photoId] : ids.filter((id) => id !== effect.photoId);
  return { ...record, [effect.field]: next };
}

/** A refused text or photo stays in sight. A refused change of state must not look as if it had happened. */
export const shownEffects = ({ state, kind, effects }: QueueEntry): Effect[] =>
  state === 'parked' && (kind === 'verb' || kind === 'remove') ? [] : effects;

export const createdBy = (entry: QueueEntry): Id[] => [
  ...(entry.kind === 'upload' ? [entry.target.id] : []),
  ...entry.effects.filter((effect) => effect.kind === 'create').map((effect) => effect.id),
];

/** The ids that an entry names, among other texts. It cannot be sent before those records exist. */
export const mentionedBy = (entry: QueueEntry): unknown[] => [
  entry.target.id,
  ...entry.parents,
  ...Object.values(entry.body).flat(),
];
