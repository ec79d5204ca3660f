import { mayMonitorTraining } from '@hqms/domain/training';
import { prefetchAll } from '../core/lists';
import { assignmentResource, programResource } from '../training/resources';
import type { Prefetch } from './prefetch';

export const trainingSet: Prefetch[] = [
  (workspace) => prefetchAll(workspace, programResource, {}),
  (workspace) => prefetchAll(workspace, assignmentResource, { userId: workspace.actor.userId }),
  async (workspace) =>
    mayMonitorTraining(workspace.actor) && (await prefetchAll(workspace, assignmentResource, { open: true })),
];
