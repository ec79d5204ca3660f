import { auditFilterSchema, mayListAudits, mayRunAudits, type AuditFilter } from '@hqms/domain/audits';
import { parse } from '@hqms/domain/validation';
import { AuditsScreen } from '../../pages/audits/AuditsScreen';
import { AuditEditorScreen } from '../../pages/audits/editor/AuditEditorScreen';
import { AuditListScreen } from '../../pages/audits/list/AuditListScreen';
import { PlanProgrammeScreen } from '../../pages/planning/plan/PlanProgrammeScreen';
import type { AreaRoutes } from '../types';

/** A link that was cut short or altered lists every audit, under a title that says so. */
function parseFilter(text: string): AuditFilter {
  try {
    return parse(auditFilterSchema, JSON.parse(text));
  } catch {
    return {};
  }
}

export const planningRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {
    Audits: { component: AuditsScreen, path: 'audits', allowed: mayListAudits },
    AuditList: {
      component: AuditListScreen,
      path: 'audit-list',
      parse: { filter: parseFilter },
      stringify: { filter: (filter) => JSON.stringify(filter) },
      allowed: mayListAudits,
    },
    AuditEditor: {
      component: AuditEditorScreen,
      path: 'plan-audit',
      allowed: mayRunAudits,
      hidesTabBar: true,
    },
    PlanProgramme: {
      component: PlanProgrammeScreen,
      path: 'plan-programme',
      allowed: mayRunAudits,
      hidesTabBar: true,
    },
  },
};
