import type { CorrectiveAction } from '@hqms/domain/actions';
import type { Id } from '@hqms/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Option } from '../../../components';
import { useDepartments, useDerived } from '../../../services/core';

const raisedAt = (action: CorrectiveAction): string => action.timeline[0]?.at ?? action.changedAt;

/**
 * The audits behind the actions on the device, newest first: every audit with an outstanding action,
 * and those whose verified actions a search or list has brought.
 */
export function useAuditOptions(chosen: Id | undefined): Option<Id | undefined>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const departments = useDepartments();
  const actions = useDerived(['correctiveAction'], ({ records }) =>
    records.all<CorrectiveAction>('correctiveAction'),
  );

  return useMemo(() => {
    const byAudit = new Map(
      actions.filter((action) => action.auditId).map((action) => [action.auditId, action]),
    );
    const audits = [...byAudit.values()]
      .sort((a, b) => (raisedAt(a) < raisedAt(b) ? 1 : -1))
      .map((action) => ({
        value: action.auditId ?? undefined,
        label: action.sourceLabel,
        caption: `${departments.nameOf(action.departmentId)} · ${format.dayOf(raisedAt(action))}`,
      }));
    const unlisted =
      chosen && !byAudit.has(chosen) ? [{ value: chosen, label: t('actions.register.chosenAudit') }] : [];
    return [{ value: undefined, label: t('actions.register.allAudits') }, ...unlisted, ...audits];
  }, [actions, chosen, departments, format, t]);
}
