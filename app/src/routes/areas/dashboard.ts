import { DashboardScreen } from '../../pages/dashboard/DashboardScreen';
import { useWorkCount } from '../../pages/dashboard/work/useWorkCount';
import type { AreaRoutes } from '../types';

export const dashboardRoutes: AreaRoutes = {
  tab: 'Dashboard',
  screens: { Dashboard: { component: DashboardScreen, path: 'dashboard', useBadge: useWorkCount } },
};
