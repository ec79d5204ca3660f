import { newActionSchema, suggestedDueDate, suggestedOwner } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DayField, FormScreen, PersonField, TextField, toast, useForm } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActionWrites } from '../../../services/actions';
import { usePeople, useToday } from '../../../services/core';
import { RootCauseField } from '../RootCauseField';
import type { FoundSource, Origin } from '../useActionSource';

interface RaiseFormProps extends FoundSource {
  origin: Origin;
}

export function RaiseForm({ origin, source, grade }: RaiseFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useActionWrites();
  const people = usePeople();
  const today = useToday();
  const form = useForm({
    schema: newActionSchema,
    initialValues: {
      description: '',
      rootCause: '',
      ownerId: suggestedOwner(people.active, source.departmentId)?.id ?? null,
      dueDate: suggestedDueDate(grade, today),
    },
    toInput: (values) => ({ ...origin, ...values }),
    async onSubmit(input) {
      await writes.raise(input, source);
      toast(t('actions.edit.raised'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('actions.edit.newTitle')}
      subtitle={source.sourceLabel}
      form={form}
      submitLabel={t('actions.edit.raise')}
    >
      <Card>
        <TextField label={t('actions.description')} multiline autoFocus {...form.field('description')} />
        <RootCauseField {...form.field('rootCause')} />
      </Card>
      <Card>
        <PersonField label={t('actions.owner')} {...form.field('ownerId')} />
        <DayField label={t('actions.dueDate')} min={today} {...form.field('dueDate')} />
      </Card>
    </FormScreen>
  );
}
