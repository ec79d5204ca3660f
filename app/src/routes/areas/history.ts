import type { AreaRoutes } from '../types';

export const historyRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {},
};
