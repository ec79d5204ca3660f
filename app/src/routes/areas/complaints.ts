import type { AreaRoutes } from '../types';

export const complaintRoutes: AreaRoutes = {
  tab: 'Complaints',
  screens: {},
};
