import type { AreaRoutes } from '../types';

export const peopleRoutes: AreaRoutes = {
  tab: 'More',
  screens: {},
};
