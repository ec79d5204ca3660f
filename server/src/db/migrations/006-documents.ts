import { link, optionalLink, TEXT, WHOLE, type Builder } from './builder';

export async function documents({ recordTable, index }: Builder): Promise<void> {
  await recordTable('documents', {
    folder: TEXT,
    title: TEXT,
    ownerId: link('users'),
    departmentId: optionalLink('departments'),
    currentVersionId: 'text',
    currentNumber: 'integer',
    reviewDate: TEXT,
    status: TEXT,
  });
  await index('documents', 'title', 'id');
  await index('documents', 'folder', 'title', 'id');
  await index('documents', 'reviewDate', 'id');

  await recordTable(
    'documentVersions',
    {
      documentId: link('documents'),
      departmentId: optionalLink('departments'),
      number: WHOLE,
      status: TEXT,
      fileIds: TEXT,
      changeNote: TEXT,
      authorId: link('users'),
      returnReason: 'text',
      approvedById: optionalLink('users'),
      approvedAt: 'text',
    },
    'unique ("documentId", "number")',
  );
  await index('documentVersions', 'status', 'number', 'id');

  await recordTable(
    'acknowledgements',
    { versionId: link('documentVersions'), userId: link('users'), at: TEXT },
    'unique ("userId", "versionId")',
  );
  await index('acknowledgements', 'versionId', 'at', 'id');
  await index('acknowledgements', 'at', 'id');
}
