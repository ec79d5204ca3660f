import type { AreaRoutes } from '../types';

export const dashboardRoutes: AreaRoutes = {
  tab: 'Dashboard',
  screens: {},
};
