import type { AreaRoutes } from '../types';

export const documentRoutes: AreaRoutes = {
  tab: 'Documents',
  screens: {},
};
