import { mayMaintainDocument, nextStatusOf, OPEN_VERSION_STATUSES } from '@hqms/domain/documents';
import type { ControlledDocument, LibraryDocument } from '@hqms/domain/documents';
import { groupBy, type Id } from '@hqms/domain/records';
import { isOneOf } from '../records/conditions';
import type { Reading } from '../records/context';

/** Adds what each document means for this reader. */
export async function inLibrary(
  { db, actor }: Reading,
  documents: ControlledDocument[],
): Promise<LibraryDocument[]> {
  const currentIds = documents.flatMap(({ currentVersionId }) => currentVersionId ?? []);
  const maintainedIds = documents.filter((one) => mayMaintainDocument(actor, one)).map(({ id }) => id);
  const acknowledgements = await db
    .selectFrom('acknowledgements')
    .select('versionId')
    .where('userId', '=', actor.userId)
    .where(isOneOf('versionId', currentIds))
    .execute();
  const openVersions = await db
    .selectFrom('documentVersions')
    .select(['documentId', 'status'])
    .where(isOneOf('documentId', maintainedIds))
    .where(isOneOf('status', OPEN_VERSION_STATUSES))
    .execute();

  const acknowledged = new Set<Id | null>(acknowledgements.map(({ versionId }) => versionId));
  const open = groupBy(openVersions, ({ documentId }) => documentId);
  return documents.map((document) => ({
    ...document,
    acknowledgedVersionId: acknowledged.has(document.currentVersionId) ? document.currentVersionId : null,
    nextStatus: nextStatusOf(open.get(document.id) ?? []),
  }));
}
