import { KEY, link, optionalLink, TEXT, WHOLE, type Builder } from './builder';

export async function audits({ table, recordTable, index }: Builder): Promise<void> {
  await recordTable('standards', { code: TEXT, title: TEXT, clauses: TEXT });
  await recordTable('checklists', {
    title: TEXT,
    standardId: link('standards'),
    archived: WHOLE,
    questions: TEXT,
  });
  await table('auditPlans', { id: KEY, questions: TEXT });

  await recordTable('audits', {
    title: TEXT,
    standardId: link('standards'),
    standardCode: TEXT,
    standardTitle: TEXT,
    departmentId: link('departments'),
    leadAuditorId: link('users'),
    scheduledDate: TEXT,
    status: TEXT,
    checklistId: optionalLink('checklists'),
    programmeId: 'text',
    planId: link('auditPlans'),
    tally: TEXT,
    actionCount: WHOLE,
    verifiedCount: WHOLE,
    score: 'double precision',
    startedAt: 'text',
    completedAt: 'text',
    completedById: 'text',
    conclusion: 'text',
    closedAt: 'text',
    closedById: 'text',
    fingerprint: 'text',
    cancelReason: 'text',
  });
  await index('audits', 'scheduledDate', 'id');
  await index('audits', 'status', 'scheduledDate', 'id');
  await index('audits', 'departmentId', 'scheduledDate', 'id');
  for (const column of ['completedAt', 'programmeId']) await index('audits', column);

  await recordTable('auditItems', {
    auditId: link('audits'),
    departmentId: TEXT,
    position: WHOLE,
    questionId: TEXT,
    addedInRound: WHOLE,
    result: TEXT,
    grade: TEXT,
    question: TEXT,
    section: 'text',
    guidance: 'text',
    clauseId: 'text',
    clauseRef: 'text',
    clauseText: 'text',
    note: TEXT,
    photoIds: TEXT,
  });
  await index('auditItems', 'auditId', 'position');

  await table('auditOutcomes', {
    auditId: `${link('audits')} primary key`,
    departmentId: TEXT,
    standardId: TEXT,
    planId: TEXT,
    completedAt: TEXT,
    score: 'double precision',
    sections: TEXT,
    failedQuestionIds: TEXT,
  });
  await index('auditOutcomes', 'departmentId', 'standardId', 'completedAt', 'auditId');

  await recordTable('correctiveActions', {
    sourceType: TEXT,
    sourceId: TEXT,
    sourceLabel: TEXT,
    departmentId: optionalLink('departments'),
    auditId: optionalLink('audits'),
    questionId: 'text',
    ownerId: link('users'),
    dueDate: TEXT,
    status: TEXT,
    description: TEXT,
    rootCause: 'text',
    evidenceNote: TEXT,
    photoIds: TEXT,
    submittedById: 'text',
    submittedAt: 'text',
    verifiedById: 'text',
    verifiedAt: 'text',
    timeline: TEXT,
  });
  await index('correctiveActions', 'dueDate', 'id');
  await index('correctiveActions', 'status', 'dueDate', 'id');
  await index('correctiveActions', 'ownerId', 'status');
  for (const column of ['auditId', 'sourceId', 'questionId']) await index('correctiveActions', column);

  await recordTable('attachments', {
    ownerType: TEXT,
    ownerId: TEXT,
    mime: TEXT,
    sizeBytes: WHOLE,
    storageKey: TEXT,
    sha256: TEXT,
  });
  await index('attachments', 'ownerId');
}
