import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DayField, DepartmentField, FieldRow, type Form } from '../../../components';
import { useToday } from '../../../services/core';
import { LeadAuditorField } from '../LeadAuditorField';
import type { AuditValues } from './values';

interface VisitCardProps {
  form: Form<AuditValues>;
  /** The round has started. */
  isFixed: boolean;
}

export function VisitCard({ form, isFixed }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const { departmentId, scheduledDate } = form.values;
  const isPast = scheduledDate < useToday() && !isFixed;
  return (
    <Card title={t('audits.editor.whereAndWhen')}>
      <FieldRow>
        <DepartmentField disabled={isFixed} {...form.field('departmentId')} />
        <DayField
          label={t('audits.editor.date')}
          hint={isPast ? t('audits.editor.pastDate') : undefined}
          disabled={isFixed}
          {...form.field('scheduledDate')}
        />
      </FieldRow>
      <LeadAuditorField departmentId={departmentId} {...form.field('leadAuditorId')} />
    </Card>
  );
}
