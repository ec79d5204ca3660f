import { refusalOf } from '@hqms/domain/errors';
import { editSeries, seriesEditSchema } from '@hqms/domain/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayField, FormDialog, SwitchField, toast, useForm } from '../../../components';
import { useAuditWrites } from '../../../services/audits';
import { useOrganisation, useToday } from '../../../services/core';
import { usePlanningWrites } from '../../../services/planning';
import { DateList } from '../DateList';
import { ScopeField } from './ScopeField';
import { useScope, type ChangeDialogProps } from './useScope';

const schema = seriesEditSchema.pick(['scheduledDate', 'workingDays']);

export function RescheduleDialog({ audit, onClose }: ChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { weekend } = useOrganisation();
  const today = useToday();
  const audits = useAuditWrites();
  const planning = usePlanningWrites();
  const scope = useScope(audit);
  const form = useForm({
    schema,
    initialValues: { scheduledDate: audit.scheduledDate, workingDays: true },
    async onSubmit(edit) {
      if (scope.isSeries) await planning.editSeries(audit, edit);
      else await audits.edit(audit, { scheduledDate: edit.scheduledDate });
      toast(t('planning.change.rescheduled', { count: scope.count }));
    },
  });
  const move = (): string[] =>
    editSeries(audit, scope.series, form.values, weekend).map((one) => one.scheduledDate);

  return (
    <FormDialog title={t('planning.change.reschedule')} form={form} onClose={onClose}>
      <DayField
        label={t('planning.change.newDate')}
        hint={form.values.scheduledDate < today ? t('audits.editor.pastDate') : undefined}
        {...form.field('scheduledDate')}
      />
      <ScopeField scope={scope} />
      {scope.isSeries && (
        <>
          <SwitchField label={t('planning.workingDays')} {...form.field('workingDays')} />
          {!refusalOf(move) && <DateList label={t('planning.change.newDates')} days={move()} />}
        </>
      )}
    </FormDialog>
  );
}
