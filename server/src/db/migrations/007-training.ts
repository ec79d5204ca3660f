import { link, optionalLink, TEXT, WHOLE, type Builder } from './builder';

export async function training({ recordTable, index, run }: Builder): Promise<void> {
  await recordTable('trainingPrograms', {
    title: TEXT,
    documentId: optionalLink('documents'),
    validityMonths: WHOLE,
    passMark: WHOLE,
    questions: TEXT,
    quizVersion: WHOLE,
  });
  await index('trainingPrograms', 'title', 'id');

  await recordTable('trainingAssignments', {
    programId: link('trainingPrograms'),
    userId: link('users'),
    departmentId: optionalLink('departments'),
    learnerDepartmentIds: TEXT,
    learnerActive: WHOLE,
    assignedById: optionalLink('users'),
    dueDate: TEXT,
    status: TEXT,
    score: 'integer',
    completedAt: 'text',
    expiresAt: 'text',
  });
  await index('trainingAssignments', 'dueDate', 'id');
  await index('trainingAssignments', 'status', 'dueDate', 'id', 'userId');
  await index('trainingAssignments', 'userId', 'status', 'dueDate', 'id');
  await index('trainingAssignments', 'userId', 'programId', 'status');
  await index('trainingAssignments', 'programId', 'dueDate', 'id');
  await run(
    `create unique index "trainingAssignments_oneOpenPerLearner" on "trainingAssignments" ("programId", "userId")
     where status in ('assigned', 'failed')`,
  );
}
