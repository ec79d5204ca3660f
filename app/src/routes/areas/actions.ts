import type { AreaRoutes } from '../types';

export const actionRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {},
};
