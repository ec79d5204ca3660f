import type { AreaRoutes } from '../types';

export const planningRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {},
};
