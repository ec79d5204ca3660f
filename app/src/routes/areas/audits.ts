import type { AreaRoutes } from '../types';

export const auditRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {},
};
