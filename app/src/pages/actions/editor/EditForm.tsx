import { awaitsEvidence, mayChangeDueDate, type CorrectiveAction } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DayField, FormScreen, PersonField, TextField } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor } from '../../../services/core';
import { RootCauseField } from '../RootCauseField';
import { useEditForm } from './useEditForm';

interface EditFormProps {
  action: CorrectiveAction;
  /** False for an owner, who may state only the root cause. */
  manages: boolean;
}

export function EditForm({ action, manages }: EditFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const movesDate = mayChangeDueDate(useActor());
  const { form, opened } = useEditForm(action, () => navigation.goBack());
  const isMoved = form.values.dueDate !== opened.dueDate;
  const isHandedOn = form.values.ownerId !== opened.ownerId;
  const definition = {
    disabled: !manages || !awaitsEvidence(opened),
    hint: awaitsEvidence(opened) ? undefined : t('errors.actionNotOpen'),
  };

  return (
    <FormScreen
      title={t('actions.edit.title')}
      subtitle={action.sourceLabel}
      form={form}
      disabledReason={action.status === 'verified' ? t('errors.actionVerified') : null}
    >
      <Card>
        <TextField
          label={t('actions.description')}
          multiline
          {...definition}
          {...form.field('description')}
        />
        <RootCauseField {...form.field('rootCause')} />
      </Card>
      <Card>
        <PersonField label={t('actions.owner')} {...definition} {...form.field('ownerId')} />
        <DayField
          label={t('actions.dueDate')}
          disabled={!movesDate}
          hint={movesDate ? undefined : t('actions.edit.dueDateLocked')}
          {...form.field('dueDate')}
        />
        {(isMoved || isHandedOn) && (
          <TextField
            label={t('common.reason')}
            hint={t('actions.edit.reasonHint')}
            optional={!isMoved}
            multiline
            lines={2}
            {...form.field('reason')}
          />
        )}
      </Card>
    </FormScreen>
  );
}
