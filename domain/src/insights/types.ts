import type { ActionStatus } from '../actions';
import type { Result } from '../audits';
import type { Instant } from '../calendar';
import type { Id } from '../records';

/** The mean score of some audits. One with no score counts in `audits` and not in the mean. */
export interface Mean {
  score: number | null;
  audits: number;
}

export interface MonthMean extends Mean {
  /** `YYYY-MM`. */
  month: string;
}

export interface DepartmentMean extends Mean {
  departmentId: Id;
}

export interface ScoreInsights extends Mean {
  /** Every month from the first audit's to the last one's. */
  months: MonthMean[];
  /** Lowest first. */
  departments: DepartmentMean[];
}

export interface Answers {
  compliant: number;
  nonCompliant: number;
}

export interface Wording {
  question: string;
  clauseRef: string | null;
}

export interface FailedQuestion extends Answers, Wording {
  questionId: Id;
}

/** A question that a department failed in the period, and had failed before. */
export interface Repeat {
  questionId: Id;
  departmentId: Id;
  /** In how many audits, counting those before the period. */
  times: number;
  lastItemId: Id;
  lastAt: Instant;
  /** The verified action after which it failed again, if there is one. */
  fixId: Id | null;
}

export interface FindingInsights {
  mostFailed: FailedQuestion[];
  /** Those that came back after a fix, then the most frequent. `repeatCount` says how many there are in all. */
  repeats: (Repeat & Wording)[];
  repeatCount: number;
  cameBackCount: number;
}

export interface ClauseCompliance extends Answers {
  clauseId: Id;
  ref: string;
  text: string;
  score: number | null;
  /** False when no finished audit, of any date or checklist, has scored it. */
  everAudited: boolean;
}

/** One scored answer behind a figure. */
export interface AnswerRecord {
  id: Id;
  auditId: Id;
  auditTitle: string;
  departmentId: Id;
  completedAt: Instant;
  question: string;
  result: Result;
  note: string;
  actions: { id: Id; description: string; status: ActionStatus }[];
}
