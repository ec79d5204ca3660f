import type { InferType } from 'yup';
import type { Instant } from '../calendar';
import { ENTITIES, type Entity } from '../entities';
import type { Id, Membership } from '../records';
import { field } from '../validation';

/** The fields that a change touched. A new record has no `old`, and a removed one no `new`. */
export interface Diff {
  old?: Record<string, unknown>;
  new?: Record<string, unknown>;
}

export interface LogEntry {
  id: Id;
  orgId: Id;
  /** Null when the server made the change, on a schedule or from its command line. */
  userId: Id | null;
  entity: Entity;
  entityId: Id;
  /** The record whose history shows this entry: the audit, for its items, actions and photos. */
  rootId: Id;
  departmentId: Id | null;
  /** `create`, `update`, `addPhoto`, `removePhoto`, or the verb of a change of state. */
  action: string;
  reason: string | null;
  /** When the change reached the server. */
  at: Instant;
  /** When the user made it. */
  occurredAt: Instant;
  diff: Diff;
}

export const MAINTENANCE_ENTITIES: readonly Entity[] = ['equipment', 'maintenanceSchedule', 'workOrder'];

export const mayListHistory = (actor: Membership): boolean => actor.role !== 'staff';

export const logFilterSchema = field.shape({
  entity: field.choice(ENTITIES),
  entityId: field.id(),
  rootId: field.id(),
  userId: field.id(),
});
export type LogFilter = InferType<typeof logFilterSchema>;
