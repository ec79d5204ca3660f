import {
  clauseCompliance,
  type Answers,
  type ClauseCompliance,
  type ClauseFilter,
} from '@hqms/domain/insights';
import type { Id } from '@hqms/domain/records';
import type { Db } from '../db/open';
import type { Job } from '../records/jobs';
import { findNamed } from '../records/table';
import { standardTable } from '../standards/tables';
import { ANSWER_COUNTS, finishedAudits, type Scope } from './scope';

/** The clauses that have a scored answer. */
async function answersByClause(db: Db, scope: Scope<ClauseFilter>): Promise<Map<Id, Answers>> {
  const rows = await db
    .selectFrom('audits')
    .innerJoin('auditItems', 'auditItems.auditId', 'audits.id')
    .select(['clauseId', ...ANSWER_COUNTS])
    .where(finishedAudits(scope))
    .where('standardId', '=', scope.filter.standardId)
    .where('result', 'in', ['compliant', 'nonCompliant'])
    .groupBy('clauseId')
    .execute();
  return new Map(rows.map(({ clauseId, ...answers }) => [clauseId ?? '', answers]));
}

export const clausesJob: Job<Scope<ClauseFilter>, { clauses: ClauseCompliance[] }> = {
  name: 'clauseInsights',
  async run(scope, { db }) {
    const { standardId, departmentId } = scope.filter;
    const { clauses } = await findNamed(db, standardTable, standardId, 'standardId');
    const ever = await answersByClause(db, { ...scope, filter: { standardId, departmentId } });
    return { clauses: clauseCompliance(clauses, await answersByClause(db, scope), new Set(ever.keys())) };
  },
};
