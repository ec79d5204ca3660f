import type { CorrectiveAction } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayField, FormDialog, PersonField, TextField } from '../../../components';
import { useEditForm } from './useEditForm';

export type Change = 'reassign' | 'reschedule';

interface ChangeDialogProps {
  action: CorrectiveAction;
  change: Change;
  onClose: () => void;
}

export function ChangeDialog({ action, change, onClose }: ChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { form, opened } = useEditForm(action);
  const isChanged = form.values.ownerId !== opened.ownerId || form.values.dueDate !== opened.dueDate;
  return (
    <FormDialog
      title={t(`actions.edit.${change}`)}
      form={form}
      disabledReason={isChanged ? null : t(`actions.edit.unchanged.${change}`)}
      onClose={onClose}
    >
      {change === 'reassign' ? (
        <PersonField label={t('actions.owner')} {...form.field('ownerId')} />
      ) : (
        <DayField label={t('actions.dueDate')} {...form.field('dueDate')} />
      )}
      <TextField
        label={t('common.reason')}
        hint={t('actions.edit.reasonHint')}
        optional={change === 'reassign'}
        multiline
        lines={2}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}
