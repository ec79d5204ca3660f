import type { AreaRoutes } from '../types';

export const insightRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {},
};
