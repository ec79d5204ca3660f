import { mayListAudits } from '@hqms/domain/audits';
import { AuditScreen } from '../../pages/audits/detail/AuditScreen';
import { RoundScreen } from '../../pages/round/RoundScreen';
import type { AreaRoutes } from '../types';

export const auditRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {
    Audit: { component: AuditScreen, path: 'audits/:id', allowed: mayListAudits },
    Round: { component: RoundScreen, path: 'audits/:id/round', allowed: mayListAudits, hidesTabBar: true },
  },
};
