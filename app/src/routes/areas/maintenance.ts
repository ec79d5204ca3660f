import type { AreaRoutes } from '../types';

export const maintenanceRoutes: AreaRoutes = {
  tab: 'Maintenance',
  screens: {},
};
