import { PendingChangesScreen } from '../../pages/sync/PendingChangesScreen';
import type { AreaRoutes } from '../types';

export const syncRoutes: AreaRoutes = {
  tab: 'More',
  screens: { PendingChanges: { component: PendingChangesScreen, path: 'pending-changes' } },
};
