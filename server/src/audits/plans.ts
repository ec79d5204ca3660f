import type { Audit, AuditQuestion, PlannedAudit, PlanSources } from '@hqms/domain/audits';
import { Refusal } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/open';
import { prepared } from '../db/prepared';
import { sha256 } from '../files/digest';
import { findNamed } from '../records/table';
import type { AnyWrite, Note } from '../records/write';
import { checklistTable, standardTable } from '../standards/tables';
import { auditTable } from './tables';

/** A plan is named by its content and never changes, so every server may keep the ones in use. */
const recentPlans = new LRUCache<string, AuditQuestion[]>({ maxSize: 8_000_000 });

const planIds = new WeakMap<readonly AuditQuestion[], string>();

export async function planById(db: Db, planId: string): Promise<AuditQuestion[]> {
  const known = recentPlans.get(planId);
  if (known) return known;
  const row = await db
    .selectFrom('auditPlans')
    .select('questions')
    .where('id', '=', planId)
    .executeTakeFirstOrThrow();
  const questions = JSON.parse(row.questions) as AuditQuestion[];
  recentPlans.set(planId, questions, { size: row.questions.length });
  planIds.set(questions, planId);
  return questions;
}

const selectPlanId = prepared((db, id: Id) => db.selectFrom('audits').select('planId').where('id', '=', id));

export async function withQuestions(db: Db, audit: Audit): Promise<PlannedAudit> {
  const [row] = (await selectPlanId(db, audit.id)).rows;
  if (!row) throw new Refusal('notFound');
  return { ...audit, questions: await planById(db, row.planId) };
}

export function planIdOf(questions: readonly AuditQuestion[]): string {
  const planId = planIds.get(questions) ?? sha256(JSON.stringify(questions));
  planIds.set(questions, planId);
  return planId;
}

async function storePlan(db: Db, questions: readonly AuditQuestion[]): Promise<string> {
  const id = planIdOf(questions);
  if (!(await db.selectFrom('auditPlans').select('id').where('id', '=', id).executeTakeFirst())) {
    const insert = db.insertInto('auditPlans').values({ id, questions: JSON.stringify(questions) });
    await insert.onConflict((conflict) => conflict.doNothing()).execute();
  }
  return id;
}

/** Stores new audits that all ask `questions`. */
export async function insertAudits(
  write: AnyWrite,
  audits: readonly Audit[],
  questions: readonly AuditQuestion[],
): Promise<void> {
  await write.insertMany(auditTable, audits, {
    hidden: { new: { planId: await storePlan(write.db, questions) } },
  });
}

/** Stores a change that may touch the questions. The log names the old and the new plan. */
export async function updatePlanned(
  write: AnyWrite,
  before: PlannedAudit,
  after: PlannedAudit,
  note: Note = {},
): Promise<PlannedAudit> {
  const old = { planId: planIdOf(before.questions) };
  if (old.planId === planIdOf(after.questions)) return write.update(auditTable, before, after, note);
  const hidden = { old, new: { planId: await storePlan(write.db, after.questions) } };
  return write.update(auditTable, before, after, { ...note, hidden });
}

export async function planSources(db: Db, standardId: Id, checklistId: Id | undefined): Promise<PlanSources> {
  return {
    standard: await findNamed(db, standardTable, standardId, 'standardId'),
    checklist:
      checklistId === undefined ? undefined : await findNamed(db, checklistTable, checklistId, 'checklistId'),
  };
}
