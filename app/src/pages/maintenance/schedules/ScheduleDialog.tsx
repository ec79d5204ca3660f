import { newScheduleSchema, type MaintenanceSchedule } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayField, FormDialog, NumberField, TextField, useForm } from '../../../components';
import { useEquipmentWrites } from '../../../services/maintenance';

const SCHEMA = newScheduleSchema.pick(['task', 'intervalDays', 'nextDue']);

interface ScheduleDialogProps {
  equipmentId: Id;
  /** The schedule to change, as it was when the dialog opened. */
  opened: MaintenanceSchedule | undefined;
  onClose: () => void;
}

export function ScheduleDialog({ equipmentId, opened, onClose }: ScheduleDialogProps): ReactElement {
  const { t } = useTranslation();
  const writes = useEquipmentWrites();
  const form = useForm({
    schema: SCHEMA,
    initialValues: {
      task: opened?.task ?? '',
      intervalDays: opened?.intervalDays ?? null,
      nextDue: opened?.nextDue ?? null,
    },
    onSubmit: (input) =>
      opened ? writes.editSchedule(opened, input) : writes.addSchedule({ ...input, equipmentId }),
  });
  return (
    <FormDialog
      form={form}
      title={t(opened ? 'maintenance.editSchedule' : 'maintenance.addSchedule')}
      onClose={onClose}
    >
      <TextField label={t('maintenance.fields.task')} multiline {...form.field('task')} />
      <NumberField label={t('maintenance.fields.intervalDays')} {...form.field('intervalDays')} />
      <DayField
        label={t('maintenance.fields.nextDue')}
        hint={t('maintenance.form.nextDueHint')}
        {...form.field('nextDue')}
      />
    </FormDialog>
  );
}
