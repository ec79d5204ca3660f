import type { AreaRoutes } from '../types';

export const trainingRoutes: AreaRoutes = {
  tab: 'Training',
  screens: {},
};
