import type { InsightFilter } from '@hqms/domain/insights';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../components';
import { useDepartments, useHeld } from '../../services/core';
import { checklistResource } from '../../services/standards';

/** A filter in words, for the subtitle of the records behind a figure. */
export function useFilterText({ from, to, departmentId, checklistId }: InsightFilter): string {
  const { t } = useTranslation();
  const format = useFormat();
  const department = useDepartments().nameOf(departmentId);
  const checklist = useHeld(checklistResource, checklistId);
  const days =
    to &&
    t(from ? 'insights.range' : 'insights.upTo', { from: from && format.day(from), to: format.day(to) });
  return [days, department, checklist?.title].filter(Boolean).join(' · ');
}
