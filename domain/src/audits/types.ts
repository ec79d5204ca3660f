import type { CorrectiveAction, Grade } from '../actions';
import type { Day, Instant } from '../calendar';
import type { Id, Stored } from '../records';
import type { Question } from '../standards';

export const AUDIT_STATUSES = ['planned', 'inProgress', 'completed', 'closed', 'cancelled'] as const;
export type AuditStatus = (typeof AUDIT_STATUSES)[number];

export const RESULTS = ['pending', 'compliant', 'nonCompliant', 'na'] as const;
export type Result = (typeof RESULTS)[number];

/** How many items have each result. */
export type Tally = Record<Result, number>;

/** A question with the audit's own copy of its clause. */
export interface AuditQuestion extends Question {
  clauseRef: string | null;
  clauseText: string | null;
}

/** An audit as lists show it. */
export interface Audit extends Stored {
  title: string;
  standardId: Id;
  /** Copied from the standard, like the clauses, so that a rename leaves the record as it was. */
  standardCode: string;
  standardTitle: string;
  departmentId: Id;
  leadAuditorId: Id;
  scheduledDate: Day;
  status: AuditStatus;
  checklistId: Id | null;
  programmeId: Id | null;
  /** Before the start, every question counts as pending. */
  tally: Tally;
  actionCount: number;
  verifiedCount: number;
  score: number | null;
  startedAt: Instant | null;
  completedAt: Instant | null;
  completedById: Id | null;
  conclusion: string | null;
  closedAt: Instant | null;
  closedById: Id | null;
  fingerprint: string | null;
  cancelReason: string | null;
}

export interface PlannedAudit extends Audit {
  questions: AuditQuestion[];
}

export interface AuditItem extends Stored, Omit<AuditQuestion, 'id'> {
  auditId: Id;
  departmentId: Id;
  position: number;
  questionId: Id;
  /** True for a finding that the plan did not ask about. */
  addedInRound: boolean;
  result: Result;
  grade: Grade;
  note: string;
  photoIds: Id[];
}

export interface SectionScore {
  section: string | null;
  score: number | null;
}

/** The department's last finished audit that asked any of the same questions. */
export interface PreviousAudit {
  auditId: Id;
  score: number | null;
  completedAt: Instant;
  sections: SectionScore[];
  /** By question id: in how many of the department's audits running it failed. */
  failures: Record<Id, number>;
  /** Ids of the questions whose action from that audit is still not verified. */
  unfixed: Id[];
}

/** One audit, as `GET /audits/:id` and every write to it reply. */
export interface AuditDetail extends PlannedAudit {
  items: AuditItem[];
  actions: CorrectiveAction[];
  sections: SectionScore[];
  previous: PreviousAudit | null;
}
