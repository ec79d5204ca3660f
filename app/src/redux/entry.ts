import type { Instant } from '@hqms/domain/calendar';
import type { Entity } from '@hqms/domain/entities';
import type { ErrorBody } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import type { Method } from '../api';

export type Values = Record<string, unknown>;

export interface RecordRef {
  entity: Entity;
  id: Id;
}

/** What a change does to one record, as data, so that showing it needs no knowledge of its area. */
export type Effect = RecordRef &
  (
    | { kind: 'create' | 'set'; values: Values }
    | { kind: 'remove' }
    | { kind: 'addPhoto' | 'dropPhoto'; field: string; photoId: Id }
  );

/** Words that are translated when they are shown. */
export interface Phrase {
  key: string;
  params?: Record<string, string | number>;
}

/** A write as a service describes it. */
export interface Change {
  kind: 'create' | 'edit' | 'verb' | 'remove' | 'upload';
  method: Method;
  path: string;
  /** Without `version`. */
  body: Values;
  /** The version that the user saw. Null for a write that needs none. */
  version: number | null;
  target: RecordRef;
  /** The records that the target is part of. Their verbs wait for this change. */
  parents: Id[];
  /** Other records whose earlier changes must arrive first. */
  after: Id[];
  effects: Effect[];
  /** The old values of the fields that it changes. */
  before: Values;
  label: Phrase;
  /** What Keep mine adds to the body. Null when the user must look again instead. */
  keepMine: Values | null;
  /** Whether Take theirs still sends the change, on top of the other person's version. */
  survivesTakeTheirs?: boolean;
}

export interface QueueEntry extends Change {
  /** The idempotency key. It changes whenever the request does. */
  id: Id;
  /** Its place in the queue, which never changes. */
  seq: number;
  /** When the user acted, by the server's clock. */
  at: Instant;
  state: 'waiting' | 'conflict' | 'parked';
  /** Why it stopped. A conflict's holds the server's record. */
  error: ErrorBody | null;
}
