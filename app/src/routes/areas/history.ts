import { mayListHistory } from '@hqms/domain/history';
import { HistoryScreen } from '../../pages/history/HistoryScreen';
import type { AreaRoutes } from '../types';

export const historyRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: { History: { component: HistoryScreen, path: 'history/:rootId', allowed: mayListHistory } },
};
