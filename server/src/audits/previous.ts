import {
  sectionScores,
  type AuditItem,
  type PlannedAudit,
  type PreviousAudit,
  type SectionScore,
} from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import { prepared } from '../db/prepared';
import type { Schema } from '../db/schema';
import { closingEntryOf, type Comparison } from './closingEntry';
import { planById, planIdOf } from './plans';

type Outcome = Schema['auditOutcomes'];

const BATCH = 16;

export async function storeOutcome(db: Db, audit: PlannedAudit, items: readonly AuditItem[]): Promise<void> {
  const failed = items.filter((item) => item.result === 'nonCompliant').map((item) => item.questionId);
  await db
    .insertInto('auditOutcomes')
    .values({
      auditId: audit.id,
      departmentId: audit.departmentId,
      standardId: audit.standardId,
      planId: planIdOf(audit.questions),
      completedAt: audit.completedAt ?? audit.changedAt,
      score: audit.score,
      sections: JSON.stringify(sectionScores(items)),
      failedQuestionIds: JSON.stringify(failed),
    })
    .execute();
}

export async function dropOutcome(db: Db, auditId: Id): Promise<void> {
  await db.deleteFrom('auditOutcomes').where('auditId', '=', auditId).execute();
}

const selectEarlier = prepared((db, departmentId: Id, standardId: Id, completedAt: string, auditId: Id) =>
  db
    .selectFrom('auditOutcomes')
    .selectAll()
    .where('departmentId', '=', departmentId)
    .where('standardId', '=', standardId)
    .where(sql<boolean>`("completedAt", "auditId") < (${completedAt}, ${auditId})`)
    .orderBy('completedAt', 'desc')
    .orderBy('auditId', 'desc')
    .limit(sql.lit(BATCH)),
);

/** The department's earlier finished audits against the same standard, latest first. */
async function* earlierOutcomes(db: Db, audit: PlannedAudit): AsyncGenerator<Outcome> {
  let before = { completedAt: audit.completedAt ?? '9999', auditId: audit.id };
  for (;;) {
    const { rows: outcomes } = await selectEarlier(
      db,
      audit.departmentId,
      audit.standardId,
      before.completedAt,
      before.auditId,
    );
    yield* outcomes;
    const last = outcomes[BATCH - 1];
    if (!last) return;
    before = last;
  }
}

const selectUnfixed = prepared((db, auditId: Id) =>
  db
    .selectFrom('correctiveActions')
    .select('questionId')
    .where('auditId', '=', auditId)
    .where('status', '<>', 'verified'),
);

async function unfixedQuestions(db: Db, auditId: Id): Promise<Id[]> {
  const { rows } = await selectUnfixed(db, auditId);
  return [...new Set(rows.flatMap((row) => row.questionId ?? []))];
}

/** A run of failures ends at an audit that asked the question and did not fail it. Audits that did not ask are passed over. */
export async function compareNow(db: Db, audit: PlannedAudit): Promise<Comparison | null> {
  const running = new Set(audit.questions.map((question) => question.id));
  const failures: Record<Id, number> = {};
  let previous: Outcome | undefined;
  for await (const outcome of earlierOutcomes(db, audit)) {
    const asked = (await planById(db, outcome.planId)).filter((question) => running.has(question.id));
    if (asked.length === 0) continue;
    if (!previous) running.clear();
    previous ??= outcome;
    const failed = new Set(JSON.parse(outcome.failedQuestionIds) as Id[]);
    for (const { id } of asked) {
      if (failed.has(id)) failures[id] = (failures[id] ?? 0) + 1;
      running[failed.has(id) ? 'add' : 'delete'](id);
    }
    if (running.size === 0) break;
  }
  if (!previous) return null;
  const { auditId, score, completedAt } = previous;
  const sections = JSON.parse(previous.sections) as SectionScore[];
  return { auditId, score, completedAt, sections, failures };
}

/** A closed audit keeps the comparison that it was sealed with, whatever becomes of earlier audits. */
export async function previousOf(db: Db, audit: PlannedAudit): Promise<PreviousAudit | null> {
  const sealed = audit.status === 'closed' ? (await closingEntryOf(db, audit.id)).previous : undefined;
  const previous = sealed === undefined ? await compareNow(db, audit) : sealed;
  return previous && { ...previous, unfixed: await unfixedQuestions(db, previous.auditId) };
}
