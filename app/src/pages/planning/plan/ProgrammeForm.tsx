import { refusalOf } from '@hqms/domain/errors';
import {
  FREQUENCIES,
  FREQUENCY_MONTHS,
  newProgrammeSchema,
  requireProgrammeFits,
  roundsInAYear,
  suggestedStart,
} from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import type { Checklist } from '@hqms/domain/standards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  DayField,
  DepartmentsField,
  FieldRow,
  FormScreen,
  NumberField,
  SwitchField,
  toast,
  useForm,
} from '../../../components';
import { useProblemText } from '../../../locales';
import { useAppNavigation } from '../../../navigation';
import { useIsOnline, useOccasion } from '../../../services/core';
import { usePlanningWrites } from '../../../services/planning';
import { ChecklistField } from '../../audits/ChecklistField';
import { LeadAuditorField } from '../../audits/LeadAuditorField';
import { ProgrammePreview } from './ProgrammePreview';
import { rhythmOf, visitsOf, type ProgrammeValues } from './values';

interface ProgrammeFormProps {
  checklists: readonly Checklist[];
  checklistId: Id | null;
}

export function ProgrammeForm({ checklists, checklistId }: ProgrammeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const writes = usePlanningWrites();
  const isOnline = useIsOnline();
  const { actor, today, weekend, newId } = useOccasion()();
  // One id for the form's life, so that trying again after a lost reply cannot plan it twice.
  const [id] = useState(newId);

  const form = useForm<ProgrammeValues, typeof newProgrammeSchema>({
    schema: newProgrammeSchema,
    initialValues: {
      checklistId,
      departments: [],
      frequency: 'monthly',
      count: roundsInAYear('monthly'),
      start: suggestedStart(today),
      leadAuditorId: actor.userId,
      workingDays: true,
      adjustments: {},
    },
    toInput: (values) => ({
      id,
      checklistId: values.checklistId,
      departments: visitsOf(values, weekend),
      everyMonths: FREQUENCY_MONTHS[values.frequency],
      count: values.count,
      workingDays: values.workingDays,
    }),
    async onSubmit(input) {
      const { audits } = await writes.plan(input);
      const [from] = input.departments.map((one) => one.firstDate).sort();
      toast(t('planning.plan.done', { count: audits.length }));
      navigation.popTo('Audits', { view: 'programme', checklistId: input.checklistId, from });
    },
  });

  const { values } = form;
  const rhythm = rhythmOf(values, weekend);
  const total = values.departments.length * rhythm.count;
  const checklist = checklists.find((one) => one.id === values.checklistId);
  const [misfit] = Object.values(
    refusalOf(() => requireProgrammeFits(total, checklist?.questions.length ?? 1))?.problems ?? {},
  );
  const repeats = values.frequency !== 'once';

  return (
    <FormScreen
      title={t('planning.planProgramme')}
      subtitle={t('planning.plan.subtitle')}
      form={form}
      submitLabel={total > 0 ? t('planning.plan.submit', { count: total }) : t('planning.planProgramme')}
      disabledReason={isOnline ? misfit && problemText(misfit) : t('common.needsConnection')}
    >
      <Card title={t('planning.plan.what')}>
        <FieldRow>
          <ChecklistField checklists={checklists} {...form.field('checklistId')} />
          <DepartmentsField label={t('planning.plan.departments')} {...form.field('departments')} />
        </FieldRow>
      </Card>
      <Card title={t('planning.plan.when')}>
        <ChoiceField
          label={t('planning.plan.frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`planning.plan.frequencies.${value}`) }))}
          value={values.frequency}
          onChange={(frequency) => form.set({ frequency, count: roundsInAYear(frequency) })}
        />
        <FieldRow>
          <DayField
            label={t('planning.plan.start')}
            hint={t('planning.plan.startHint')}
            {...form.field('start')}
          />
          {repeats && <NumberField label={t('planning.plan.count')} {...form.field('count')} />}
        </FieldRow>
        <LeadAuditorField {...form.field('leadAuditorId')} />
        {repeats && (
          <SwitchField
            label={t('planning.workingDays')}
            hint={t('planning.workingDaysHint')}
            {...form.field('workingDays')}
          />
        )}
      </Card>
      <ProgrammePreview form={form} visits={visitsOf(values, weekend)} rhythm={rhythm} />
    </FormScreen>
  );
}
