import type { AreaRoutes } from '../types';

export const standardRoutes: AreaRoutes = {
  tab: 'More',
  screens: {},
};
