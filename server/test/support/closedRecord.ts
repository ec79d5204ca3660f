import { raiseAction, reopenAction, submitEvidence, verifyAction } from '@hqms/domain/actions';
import { closeAudit, completeAudit, findingAsSource, pendingTally, startAudit } from '@hqms/domain/audits';
import { newRecord, type Occasion } from '@hqms/domain/records';
import type { AuditRecord } from '../../src/surveyor/record';

export const idOf = (number: number) => `00000000-0000-4000-8000-${`${number}`.padStart(12, '0')}`;

const [ORG, WARD, OFFICER, NURSE] = [idOf(1), idOf(2), idOf(3), idOf(4)];
export const PHOTOS = [idOf(21), idOf(22), idOf(23)] as const;
export const NAMES = new Map([
  [WARD, 'Pédiatrie, "Nord"'],
  [OFFICER, 'Ελένη Παπαδοπούλου'],
  [NURSE, 'Ольга Йовановић'],
]);

function on(day: number, userId = OFFICER): Occasion {
  const now = `2026-03-${day}T09:30:00.000Z`;
  const actor = { userId, orgId: ORG, role: 'qualityOfficer' as const, departmentIds: [] };
  const today = now.slice(0, 10);
  return { actor, orgId: ORG, at: now, now, today, timeZone: 'UTC', weekend: [], newId: () => idOf(30) };
}

const QUESTIONS = [
  'The fridge is locked',
  'Keys are with the nurse',
  'Stock is in date',
  'Cylinders are chained',
];

/** A closed audit with fixed ids and times, whose one action was sent back once and then verified. */
export function closedRecord(): AuditRecord {
  const questions = QUESTIONS.map((question, index) => ({
    id: idOf(10 + index),
    question,
    section: index < 2 ? 'Security' : 'Stock',
    guidance: null,
    clauseId: idOf(9),
    clauseRef: '4.2(a)',
    clauseText: 'Medicines are kept secure.',
  }));
  const { audit, items } = startAudit(
    {
      ...newRecord(idOf(5), on(10)),
      title: 'Medicines storage',
      standardId: idOf(6),
      standardCode: 'MED-1',
      standardTitle: 'Medicines management',
      departmentId: WARD,
      leadAuditorId: OFFICER,
      scheduledDate: '2026-03-10',
      status: 'planned',
      checklistId: null,
      programmeId: null,
      tally: pendingTally(4),
      actionCount: 0,
      verifiedCount: 0,
      score: null,
      startedAt: null,
      completedAt: null,
      completedById: null,
      conclusion: null,
      closedAt: null,
      closedById: null,
      fingerprint: null,
      cancelReason: null,
      questions,
    },
    {},
    on(10),
  );
  for (const item of items) item.result = 'compliant';
  const finding = Object.assign(items[0]!, {
    result: 'nonCompliant',
    grade: 'major',
    note: 'Found open at handover',
    photoIds: [PHOTOS[0]],
  });
  const plan = { ownerId: NURSE, description: 'Fit a self-locking latch', dueDate: '2026-03-24' };
  const source = findingAsSource(finding, audit);
  let action = raiseAction({ ...plan, sourceType: 'auditItem', sourceId: finding.id }, source, on(10));
  action = submitEvidence(
    { ...action, photoIds: [PHOTOS[1]] },
    { evidenceNote: 'Sign put up' },
    on(12, NURSE),
  );
  action = reopenAction(action, 'A sign is not a lock', on(13));
  action = submitEvidence(
    { ...action, photoIds: [PHOTOS[2]] },
    { evidenceNote: 'Latch fitted' },
    on(16, NURSE),
  );
  action = verifyAction(action, on(17));
  const completed = completeAudit(
    audit,
    { conclusion: 'Sound, but for the fridge.' },
    items,
    [action],
    on(11),
  );
  return { audit: closeAudit(completed, [action], on(18)), items, actions: [action] };
}
