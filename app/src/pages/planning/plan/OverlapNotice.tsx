import { addMonths } from '@hqms/domain/calendar';
import { firstOfMonth } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, type Form } from '../../../components';
import { auditResource } from '../../../services/audits';
import { useAll } from '../../../services/core';
import type { ProgrammeValues, Rhythm } from './values';

interface OverlapNoticeProps {
  checklistId: Id;
  form: Form<ProgrammeValues>;
  rhythm: Rhythm;
}

/** Adding a new ward to a programme must not double the others' audits unnoticed. */
export function OverlapNotice({ checklistId, form, rhythm }: OverlapNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { departments, start } = form.values;
  const { items } = useAll(auditResource, { checklistId, status: 'planned' });
  const from = firstOfMonth(start);
  const end = addMonths(from, rhythm.count * rhythm.everyMonths);
  const taken = new Set(
    items.filter(({ scheduledDate: day }) => day >= from && day < end).map((audit) => audit.departmentId),
  );
  const free = departments.filter((id) => !taken.has(id));
  if (free.length === departments.length || form.submitting) return null;
  return (
    <Notice message={t('planning.plan.overlap', { count: departments.length - free.length })}>
      <Button
        compact
        variant="secondary"
        label={t('planning.plan.leaveOut')}
        onPress={() => form.set({ departments: free })}
      />
    </Notice>
  );
}
