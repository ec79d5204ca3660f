import type { Day, Instant } from '../calendar';

export type Id = string;

/** What every record carries. */
export interface Stored {
  id: Id;
  orgId: Id;
  /** Raised by each edit or change of state, but not by a change to the record's photos or children. */
  version: number;
  /** When the server last stored anything that the record shows, photos and counts included. */
  updatedAt: Instant;
  /** When the user made this version, which offline is earlier than its arrival. */
  changedAt: Instant;
  /** Who made this version. Null when the server did, on a schedule. */
  changedById: Id | null;
}

export const ROLES = ['admin', 'qualityOfficer', 'manager', 'staff', 'engineer'] as const;
export type Role = (typeof ROLES)[number];

export interface Membership {
  userId: Id;
  orgId: Id;
  role: Role;
  departmentIds: Id[];
}

/** The time and place of a change. Rules have no clock or randomness but this. */
export interface Setting {
  orgId: Id;
  /** When the user acted. */
  at: Instant;
  /** When the rule runs. */
  now: Instant;
  /** The day of `now` in the organisation's zone. */
  today: Day;
  timeZone: string;
  weekend: number[];
  newId: () => Id;
}

/** A change that a user makes. */
export interface Occasion extends Setting {
  actor: Membership;
}

export function newRecord(id: Id | undefined, occasion: Setting & { actor?: Membership }): Stored {
  return {
    id: id ?? occasion.newId(),
    orgId: occasion.orgId,
    version: 1,
    updatedAt: occasion.now,
    changedAt: occasion.at,
    changedById: occasion.actor?.userId ?? null,
  };
}

const STAMP_FIELDS: ReadonlySet<string> = new Set<keyof Stored>([
  'id',
  'orgId',
  'version',
  'updatedAt',
  'changedAt',
  'changedById',
]);

export const isSameValue = (first: unknown, second: unknown): boolean =>
  first === second || (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second));

/** The fields of `after` that differ from `before`, leaving out those that every record carries. */
export function changedFields<T extends object>(before: Partial<T>, after: T): Partial<T> {
  const changes: Partial<T> = {};
  for (const field of Object.keys(after) as (keyof T & string)[]) {
    const isChange = after[field] !== undefined && !isSameValue(before[field], after[field]);
    if (isChange && !STAMP_FIELDS.has(field)) changes[field] = after[field];
  }
  return changes;
}

/** `record` with each field that `changes` gives. */
export function withChanges<T extends object>(record: T, changes: NoInfer<Partial<T>>): T {
  return { ...record, ...changedFields<Partial<T>>(record, changes) };
}
