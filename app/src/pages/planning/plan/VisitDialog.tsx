import { repeatDates, type ProgrammeDepartment } from '@hqms/domain/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DayField, Dialog } from '../../../components';
import { useDepartments } from '../../../services/core';
import { LeadAuditorField } from '../../audits/LeadAuditorField';
import { DateList } from '../DateList';
import type { Adjustment, Rhythm } from './values';

interface VisitDialogProps {
  visit: ProgrammeDepartment;
  rhythm: Rhythm;
  onChange: (change: Adjustment) => void;
  onClose: () => void;
}

/** One department's part of the programme. Each change applies at once. */
export function VisitDialog({ visit, rhythm, onChange, onClose }: VisitDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={useDepartments().nameOf(visit.departmentId)}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      <DayField
        label={t('planning.plan.firstDate')}
        value={visit.firstDate}
        onChange={(firstDate) => onChange({ firstDate })}
      />
      <LeadAuditorField
        departmentId={visit.departmentId}
        value={visit.leadAuditorId}
        onChange={(leadAuditorId) => onChange({ leadAuditorId })}
      />
      {rhythm.count > 1 && (
        <DateList
          label={t('planning.plan.dates')}
          days={repeatDates(visit.firstDate, rhythm, rhythm.avoid)}
        />
      )}
    </Dialog>
  );
}
