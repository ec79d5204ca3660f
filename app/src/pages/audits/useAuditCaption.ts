import type { Audit } from '@hqms/domain/audits';
import { useFormat } from '../../components';
import { useDepartments } from '../../services/core';

/** Where and when. A finished audit goes by its day of completion, as Insights and Reports date it. */
export function useAuditCaption(): (audit: Audit) => string {
  const format = useFormat();
  const departments = useDepartments();
  return ({ departmentId, completedAt, scheduledDate }) =>
    `${departments.nameOf(departmentId)} · ${completedAt ? format.dayOf(completedAt) : format.day(scheduledDate)}`;
}
