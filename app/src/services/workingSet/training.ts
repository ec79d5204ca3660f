import type { ControlledDocument } from '@hqms/domain/documents';
import type { Id } from '@hqms/domain/records';
import { isOpenAssignment, mayMonitorTraining } from '@hqms/domain/training';
import type { Workspace } from '../../sync';
import { prefetchAll } from '../core/lists';
import { assignmentResource, programResource } from '../training/resources';
import { prefetchPages } from './documents';
import type { Prefetch } from './prefetch';

async function prefetchContent(workspace: Workspace, documentId: Id): Promise<void> {
  const { reads, records } = workspace;
  await reads.recheck('document', documentId);
  const versionId = records.said<ControlledDocument>('document', documentId)?.currentVersionId;
  if (!versionId) return;
  if (!records.said('documentVersion', versionId)) await reads.recheck('documentVersion', versionId);
  await prefetchPages(workspace, [versionId]);
}

const monitored: Prefetch = async (workspace) =>
  mayMonitorTraining(workspace.actor) && (await prefetchAll(workspace, assignmentResource, { open: true }));

/** With the pages to read, which a large library might not have room for. */
const own: Prefetch = async (workspace) => {
  const programs = await prefetchAll(workspace, programResource, {});
  const assignments = await prefetchAll(workspace, assignmentResource, { userId: workspace.actor.userId });
  const owed = new Set(assignments.filter(isOpenAssignment).map(({ programId }) => programId));
  for (const { id, documentId } of programs) {
    if (documentId && owed.has(id)) await prefetchContent(workspace, documentId);
  }
};

export const trainingSet: Prefetch[] = [monitored, own];
