import { mayMaintain } from '@hqms/domain/maintenance';
import { prefetchAll } from '../core/lists';
import { equipmentResource, orderResource, scheduleResource } from '../maintenance/resources';
import type { Prefetch } from './prefetch';

export const maintenanceSet: Prefetch[] = [
  (workspace) => prefetchAll(workspace, equipmentResource, {}),
  (workspace) => prefetchAll(workspace, orderResource, { open: true }),
  async (workspace) => mayMaintain(workspace.actor) && (await prefetchAll(workspace, scheduleResource, {})),
];
