import type { Day, Instant } from '../calendar';
import type { Id, Stored } from '../records';

export const ACTION_STATUSES = ['open', 'submitted', 'verified', 'reopened'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const SOURCE_TYPES = ['auditItem', 'complaint', 'workOrder'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

/** How serious a finding is. It suggests its action's due date and never changes the score. */
export const GRADES = ['minor', 'major', 'critical'] as const;
export type Grade = (typeof GRADES)[number];

export type ActionEventDetail =
  | { kind: 'raised'; ownerId: Id; dueDate: Day }
  | { kind: 'submitted'; note: string; photoIds: Id[] }
  | { kind: 'verified' }
  | { kind: 'reopened'; reason: string }
  | { kind: 'reassigned'; from: Id; to: Id; reason: string | null }
  | { kind: 'rescheduled'; from: Day; to: Day; reason: string };

export type ActionEvent = ActionEventDetail & { byId: Id; at: Instant };

/** What an action takes from the record that it was raised on. */
export interface ActionSource {
  departmentId: Id | null;
  /** An audit's title, a complaint's reference or an asset's name: nothing that an owner may not read. */
  sourceLabel: string;
  auditId: Id | null;
  questionId: Id | null;
}

/** The one audit item that an action's owner may see. */
export interface Finding {
  question: string;
  section: string | null;
  clauseRef: string | null;
  clauseText: string | null;
  grade: Grade;
  note: string;
  photoIds: Id[];
}

export interface CorrectiveAction extends Stored, ActionSource {
  sourceType: SourceType;
  sourceId: Id;
  ownerId: Id;
  description: string;
  rootCause: string | null;
  dueDate: Day;
  status: ActionStatus;
  /** The current round's evidence. Earlier rounds stay in `timeline`. */
  evidenceNote: string;
  photoIds: Id[];
  submittedById: Id | null;
  submittedAt: Instant | null;
  verifiedById: Id | null;
  verifiedAt: Instant | null;
  timeline: ActionEvent[];
}

/** An action as `/corrective-actions` replies. */
export interface ActionDetail extends CorrectiveAction {
  finding: Finding | null;
  auditClosed: boolean;
}
