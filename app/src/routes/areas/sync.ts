import type { AreaRoutes } from '../types';

export const syncRoutes: AreaRoutes = {
  tab: 'More',
  screens: {},
};
