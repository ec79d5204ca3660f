import { addDays } from '@hqms/domain/calendar';
import { oversees, type Id } from '@hqms/domain/records';
import { mayMonitorLearner, newAssignmentsSchema, RENEWAL_DAYS } from '@hqms/domain/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  DayField,
  DepartmentField,
  FormDialog,
  PeopleField,
  PickerField,
  toast,
  useForm,
} from '../../components';
import { useActor, useAll, useToday } from '../../services/core';
import { programResource, useTrainingWrites } from '../../services/training';

const TARGETS = ['people', 'department'] as const;

interface AssignDialogProps {
  programId: Id | undefined;
  onClose: () => void;
}

export function AssignDialog({ programId, onClose }: AssignDialogProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const today = useToday();
  const writes = useTrainingWrites();
  const programs = useAll(programResource, {}).items;
  const form = useForm({
    schema: newAssignmentsSchema,
    initialValues: {
      programId: programId ?? null,
      target: 'people',
      userIds: [] as Id[],
      departmentId: actor.departmentIds.length === 1 ? (actor.departmentIds[0] ?? null) : null,
      dueDate: addDays(today, RENEWAL_DAYS),
    },
    toInput: ({ target, userIds, departmentId, ...terms }) =>
      target === 'people' ? { ...terms, userIds } : { ...terms, departmentId },
    async onSubmit(input) {
      await writes.assign(input);
      toast(t('training.assigning.done'));
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('training.assign')}
      submitLabel={t('training.assigning.submit')}
      onClose={onClose}
    >
      <PickerField
        label={t('training.fields.program')}
        options={programs.map(({ id, title }) => ({ value: id, label: title }))}
        {...form.field('programId')}
      />
      <ChoiceField
        label={t('training.assigning.to')}
        options={TARGETS.map((value) => ({ value, label: t(`training.assigning.targets.${value}`) }))}
        {...form.field('target')}
      />
      {form.values.target === 'people' ? (
        <PeopleField
          label={t('training.fields.people')}
          hint={t('training.assigning.peopleHint')}
          only={(person) => mayMonitorLearner(actor, person.departmentIds)}
          {...form.field('userIds')}
        />
      ) : (
        <DepartmentField
          hint={t('training.assigning.departmentHint')}
          only={(department) => oversees(actor, department.id)}
          {...form.field('departmentId')}
        />
      )}
      <DayField label={t('training.fields.dueDate')} min={today} {...form.field('dueDate')} />
    </FormDialog>
  );
}
