import type { ActionStatus, Grade } from '@hqms/domain/actions';
import { requireInProgress, requireStatus } from '@hqms/domain/audits';
import type { Audit, AuditItem, AuditStatus, Result } from '@hqms/domain/audits';
import { Refusal } from '@hqms/domain/errors';
import type { HeldAction } from '../../../services/actions';
import type { AreaSync } from './types';

export const auditsSync: AreaSync = {
  audit: {
    fields: {
      status: {
        label: 'sync.fields.status',
        value: (value, t) => t(`audits.status.${value as AuditStatus}`),
      },
    },
    edit: ({ kind, target: { id } }, navigation) =>
      navigation.navigate(kind === 'verb' ? 'Audit' : 'AuditEditor', { id }),
    requireOpen({ target, path }, { records }) {
      const audit = records.said<Audit>('audit', target.id);
      const allowed: AuditStatus[] = path.endsWith('/reopen') ? ['completed'] : ['planned', 'inProgress'];
      if (audit) requireStatus(audit, allowed, 'auditNotCompleted');
    },
  },

  auditItem: {
    fields: {
      result: { label: 'sync.fields.result', value: (value, t) => t(`round.results.${value as Result}`) },
      grade: { label: 'sync.fields.grade', value: (value, t) => t(`round.grades.${value as Grade}`) },
    },
    edit: ({ target, parents: [id = ''] }, navigation) =>
      navigation.navigate('Round', { id, itemId: target.id }),
    requireOpen({ target }, { records }) {
      const auditId = records.said<AuditItem>('auditItem', target.id)?.auditId;
      const audit = records.said<Audit>('audit', auditId ?? '');
      if (audit?.startedAt) requireInProgress(audit);
    },
  },

  correctiveAction: {
    fields: {
      status: {
        label: 'sync.fields.status',
        value: (value, t) => t(`actions.statuses.${value as ActionStatus}`),
      },
    },
    edit: ({ kind, target: { id } }, navigation) =>
      navigation.navigate(kind === 'create' || kind === 'edit' ? 'ActionEditor' : 'Action', { id }),
    requireOpen({ target, path }, { records }) {
      const action = records.said<HeldAction>('correctiveAction', target.id);
      if (action?.auditClosed) throw new Refusal('auditClosed');
      if (action?.status === 'verified' && !path.endsWith('/reopen')) throw new Refusal('actionVerified');
    },
  },
};
