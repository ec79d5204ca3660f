import { mayCreateDocuments, OPEN_VERSION_STATUSES } from '@hqms/domain/documents';
import type { DocumentVersion, LibraryDocument } from '@hqms/domain/documents';
import type { Id, Membership } from '@hqms/domain/records';
import { isRefusal } from '../../api';
import type { Workspace } from '../../sync';
import { prefetchAll } from '../core/lists';
import { documentResource, versionResource } from '../documents/resources';
import type { Prefetch } from './prefetch';

/** Pages are fetched anew after each sign-in, and share the disk with changes that wait to be sent. */
const MOST_PAGES = 200;
/** Past this, one list is quicker than a request for each. */
const MOST_SINGLE_READS = 20;

/** An approved version never changes, so only those that became or ceased to be current are read. */
async function fetchCurrentVersions(workspace: Workspace, documents: LibraryDocument[]): Promise<void> {
  const { records, reads } = workspace;
  const isApproved = (id: Id): boolean =>
    records.said<DocumentVersion>('documentVersion', id)?.status === 'approved';
  const current = new Set(documents.flatMap(({ currentVersionId }) => currentVersionId ?? []));
  const known = new Set([...current, ...records.ids('documentVersion')]);
  const stale = [...known].filter((id) => current.has(id) !== isApproved(id));
  if (stale.length > MOST_SINGLE_READS) await prefetchAll(workspace, versionResource, { status: 'approved' });
  else for (const id of stale) await reads.recheck('documentVersion', id);
}

/** Brings the pages of these versions onto the device, in their order and up to a limit. */
export async function prefetchPages({ records, photos }: Workspace, versionIds: Id[]): Promise<void> {
  let room = MOST_PAGES;
  for (const versionId of versionIds) {
    const fileIds = records.said<DocumentVersion>('documentVersion', versionId)?.fileIds ?? [];
    room -= fileIds.length;
    if (room < 0) return;
    for (const id of fileIds) {
      await photos.uri(id, 'full', { background: true }).catch((error: unknown) => {
        if (!isRefusal(error, 'forbidden', 'notFound')) throw error;
      });
    }
  }
}

/** The user's own departments, then the whole organisation's, then the rest. */
function distanceOf({ departmentId }: LibraryDocument, { departmentIds }: Membership): number {
  if (departmentId === null) return 1;
  return departmentIds.includes(departmentId) ? 0 : 2;
}

const library: Prefetch = async (workspace) => {
  const { actor } = workspace;
  const documents = await prefetchAll(workspace, documentResource, { withdrawn: false });
  await fetchCurrentVersions(workspace, documents);
  const open: DocumentVersion[] = [];
  for (const status of mayCreateDocuments(actor) ? OPEN_VERSION_STATUSES : []) {
    open.push(...(await prefetchAll(workspace, versionResource, { status })));
  }
  documents.sort((a, b) => distanceOf(a, actor) - distanceOf(b, actor));
  await prefetchPages(workspace, [
    ...documents.flatMap(({ currentVersionId }) => currentVersionId ?? []),
    ...open.map(({ id }) => id),
  ]);
};

export const documentsSet: Prefetch[] = [library];
