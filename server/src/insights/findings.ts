import { startOfLocalDay } from '@hqms/domain/calendar';
import { mostFailed, repeatFindings } from '@hqms/domain/insights';
import type { FailedQuestion, Failure, FindingInsights, Fix, Wording } from '@hqms/domain/insights';
import type { Id } from '@hqms/domain/records';
import { itemTable } from '../audits/tables';
import type { Db } from '../db/open';
import type { Job } from '../records/jobs';
import { findRecords } from '../records/table';
import { ANSWER_COUNTS, finishedAudits, type Scope } from './scope';

const MOST_QUESTIONS = 20;
const MOST_REPEATS = 50;

/** Oldest first. */
function failuresIn(db: Db, scope: Scope): Promise<Failure[]> {
  return db
    .selectFrom('audits')
    .innerJoin('auditItems', 'auditItems.auditId', 'audits.id')
    .select(['auditItems.id as itemId', 'questionId', 'auditItems.changedAt as answeredAt'])
    .select(['audits.departmentId', 'completedAt'])
    .where(finishedAudits(scope))
    .where('result', '=', 'nonCompliant')
    .orderBy('completedAt')
    .$narrowType<{ completedAt: string }>()
    .execute();
}

function fixesIn(db: Db, scope: Scope): Promise<Fix[]> {
  return db
    .selectFrom('audits')
    .innerJoin('correctiveActions', 'correctiveActions.auditId', 'audits.id')
    .select(['correctiveActions.id', 'sourceId as itemId', 'verifiedAt'])
    .where(finishedAudits(scope))
    .where('verifiedAt', 'is not', null)
    .$narrowType<{ verifiedAt: string }>()
    .execute();
}

function answersByQuestion(db: Db, scope: Scope): Promise<Omit<FailedQuestion, keyof Wording>[]> {
  return db
    .selectFrom('audits')
    .innerJoin('auditItems', 'auditItems.auditId', 'audits.id')
    .select(['questionId', ...ANSWER_COUNTS])
    .where(finishedAudits(scope))
    .groupBy('questionId')
    .execute();
}

export const findingsJob: Job<Scope, FindingInsights> = {
  name: 'findingInsights',
  async run(scope, { db }) {
    const { from, ...earlierToo } = scope.filter;
    const whole = { ...scope, filter: earlierToo };
    const failures = await failuresIn(db, whole);
    const repeats = repeatFindings(
      failures,
      await fixesIn(db, whole),
      from && startOfLocalDay(from, scope.timeZone),
    );
    const shown = repeats.slice(0, MOST_REPEATS);
    const worst = mostFailed(await answersByQuestion(db, scope), MOST_QUESTIONS);

    // A question may have been reworded, so each figure takes the words of its latest failure.
    const latest = new Map(failures.map((failure) => [failure.questionId, failure.itemId]));
    const itemIds = [
      ...shown.map((one) => one.lastItemId),
      ...worst.flatMap((one) => latest.get(one.questionId) ?? []),
    ];
    const items = await findRecords(db, itemTable, itemIds);
    const wordingOf = (itemId: Id = ''): Wording => {
      const { question = '', clauseRef = null } = items.get(itemId) ?? {};
      return { question, clauseRef };
    };
    return {
      mostFailed: worst.map((one) => ({ ...one, ...wordingOf(latest.get(one.questionId)) })),
      repeats: shown.map((one) => ({ ...one, ...wordingOf(one.lastItemId) })),
      repeatCount: repeats.length,
      cameBackCount: repeats.filter((one) => one.fixId !== null).length,
    };
  },
};
