import type { InferType } from 'yup';
import type { AuditFilter } from '../audits';
import { addDays, addMonths, monthOf, type Day } from '../calendar';
import { field } from '../validation';

/** Insights count completed and closed audits, by the local day of completion. Both ends are included. */
export const insightFilterSchema = field.shape({
  from: field.day(),
  to: field.day(),
  checklistId: field.id(),
  departmentId: field.id(),
});
export type InsightFilter = InferType<typeof insightFilterSchema>;

export const clauseFilterSchema = insightFilterSchema.shape({ standardId: field.id().defined() });
export type ClauseFilter = InferType<typeof clauseFilterSchema>;

export const answerFilterSchema = insightFilterSchema.shape({
  questionId: field.id(),
  clauseId: field.id(),
  /** Leaves out the compliant answers. */
  failed: field.flag(),
});
export type AnswerFilter = InferType<typeof answerFilterSchema>;

export interface Period {
  from: Day;
  to: Day;
}

/** This month so far and the whole months before it, `count` in all. */
export const lastMonths = (count: number, today: Day): Period => ({
  from: addMonths(`${monthOf(today)}-01`, 1 - count),
  to: today,
});

/** The part of a month (`YYYY-MM`) that lies within the period. */
export function monthWithin(month: string, { from, to }: Period): Period {
  const first = `${month}-01`;
  const last = addDays(addMonths(first, 1), -1);
  return { from: first > from ? first : from, to: last < to ? last : to };
}

/** The filter of the audit list that holds exactly the audits behind a figure. */
export const auditsBehind = ({ from, to, checklistId, departmentId }: InsightFilter): AuditFilter => ({
  completedFrom: from,
  completedTo: to,
  checklistId,
  departmentId,
});
