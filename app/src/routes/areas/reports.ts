import { metricsFor } from '@hqms/domain/reports';
import { ReportsScreen } from '../../pages/reports/ReportsScreen';
import type { AreaRoutes } from '../types';

export const reportRoutes: AreaRoutes = {
  tab: 'More',
  screens: {
    Reports: { component: ReportsScreen, path: 'reports', allowed: (actor) => metricsFor(actor).length > 0 },
  },
};
