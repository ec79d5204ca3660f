import { isInstant } from '@hqms/domain/calendar';
import { refuseField } from '@hqms/domain/errors';
import type { AnswerFilter, AnswerRecord } from '@hqms/domain/insights';
import { groupBy, LIMITS, type Page } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import { sql } from 'kysely';
import { allOf, equals, isOneOf, type Condition } from '../records/conditions';
import type { Job } from '../records/jobs';
import type { Paging } from '../records/lists';
import { finishedAudits, type Scope } from './scope';

function after(cursor: string): Condition {
  const [completedAt = '', id] = cursor.split('_');
  if (!isInstant(completedAt) || !field.isId(id)) refuseField('cursor', 'wrongType');
  return sql`("completedAt", "auditItems".id) < (${completedAt}, ${id})`;
}

export const answersJob: Job<Scope<AnswerFilter & Paging>, Page<AnswerRecord>> = {
  name: 'answerRecords',
  async run(scope, { db }) {
    const { questionId, clauseId, failed, cursor, limit = LIMITS.pageDefault } = scope.filter;
    const rows = await db
      .selectFrom('audits')
      .innerJoin('auditItems', 'auditItems.auditId', 'audits.id')
      .select(['auditItems.id', 'auditId', 'title as auditTitle', 'audits.departmentId', 'completedAt'])
      .select(['question', 'result', 'note'])
      .where(finishedAudits(scope))
      .where('result', 'in', failed ? ['nonCompliant'] : ['nonCompliant', 'compliant'])
      .where(
        allOf([
          equals('questionId', questionId),
          equals('clauseId', clauseId),
          cursor ? after(cursor) : undefined,
        ]),
      )
      .orderBy('completedAt', 'desc')
      .orderBy('auditItems.id', 'desc')
      .limit(limit + 1)
      .$narrowType<{ completedAt: string }>()
      .execute();
    const answers = rows.slice(0, limit);
    const actions = await db
      .selectFrom('correctiveActions')
      .select(['id', 'sourceId', 'description', 'status'])
      .where(
        isOneOf(
          'sourceId',
          answers.map((answer) => answer.id),
        ),
      )
      .where('sourceType', '=', 'auditItem')
      .orderBy('dueDate')
      .execute();
    const actionsByItem = groupBy(actions, (action) => action.sourceId);
    const last = rows.length > limit ? answers.at(-1) : undefined;
    return {
      items: answers.map((answer) => ({ ...answer, actions: actionsByItem.get(answer.id) ?? [] })),
      nextCursor: last ? `${last.completedAt}_${last.id}` : null,
    };
  },
};
