import type { AreaRoutes } from '../types';

export const reportRoutes: AreaRoutes = {
  tab: 'More',
  screens: {},
};
