import type { InsightFilter } from '@hqms/domain/insights';
import type { Membership } from '@hqms/domain/records';
import { sql } from 'kysely';
import { allOf, equals, onLocalDays, overseenBy, type Condition } from '../records/conditions';

/** Who asks, and for what. */
export interface Scope<Filter extends InsightFilter = InsightFilter> {
  actor: Membership;
  timeZone: string;
  filter: Filter;
}

/** On `audits`: the completed and closed ones that the filter asks for and the reader may see. */
export function finishedAudits({ actor, timeZone, filter }: Scope): Condition {
  return allOf([
    sql`audits."completedAt" is not null`,
    overseenBy(actor, 'audits.departmentId'),
    equals('audits.departmentId', filter.departmentId),
    equals('audits.checklistId', filter.checklistId),
    ...onLocalDays('audits.completedAt', filter.from, filter.to, timeZone),
  ]);
}

/** How many of a group's items have each scored result. */
export const ANSWER_COUNTS = (['compliant', 'nonCompliant'] as const).map((result) =>
  sql<number>`count(*) filter (where result = ${sql.lit(result)})`.as(result),
);
