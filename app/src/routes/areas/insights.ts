import { mayListAudits } from '@hqms/domain/audits';
import { AnswersScreen } from '../../pages/insights/AnswersScreen';
import { ClausesScreen } from '../../pages/insights/ClausesScreen';
import { parseFlag, type AreaRoutes } from '../types';

export const insightRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {
    InsightAnswers: {
      component: AnswersScreen,
      path: 'insights/answers',
      parse: { failed: parseFlag },
      allowed: mayListAudits,
    },
    InsightClauses: {
      component: ClausesScreen,
      path: 'insights/standards/:standardId',
      allowed: mayListAudits,
    },
  },
};
