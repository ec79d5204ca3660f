import { newAuditSchema } from '@hqms/domain/audits';
import type { Checklist, Standard } from '@hqms/domain/standards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice, Stack, toast, useForm } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useAuditWrites, type WholeAudit } from '../../../services/audits';
import { useRecordSync } from '../../../services/core';
import { QuestionsEditor } from '../../standards/questions/QuestionsEditor';
import { SubjectCard } from './SubjectCard';
import { inputOf, type AuditValues } from './values';
import { VisitCard } from './VisitCard';

interface AuditFormProps {
  title: string;
  /** Left out for a new audit. */
  audit: WholeAudit | undefined;
  initialValues: AuditValues;
  standards: readonly Standard[];
  checklists: readonly Checklist[];
}

export function AuditForm({
  title,
  audit,
  initialValues,
  standards,
  checklists,
}: AuditFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useAuditWrites();
  const [opened] = useState(audit);
  const isStarted = opened !== undefined && opened.status !== 'planned';
  const form = useForm({
    schema: newAuditSchema,
    initialValues,
    toInput: inputOf,
    problems: useRecordSync(opened?.id).parked[0]?.error?.problems,
    async onSubmit(input) {
      if (opened) {
        await writes.edit(opened, input);
        toast(t('common.saved'));
        navigation.goBack();
      } else {
        const { id } = await writes.plan(input);
        toast(t('audits.editor.planned'));
        navigation.replace('Audit', { id });
      }
    },
  });

  const fields = (
    <Stack>
      {opened?.status === 'inProgress' && <Notice tone="progress" message={t('audits.editor.started')} />}
      <SubjectCard {...{ form, opened, standards, checklists }} isFixed={isStarted} />
      <VisitCard form={form} isFixed={isStarted} />
    </Stack>
  );
  return (
    <FormScreen title={title} form={form} scroll={isStarted}>
      {isStarted ? (
        fields
      ) : (
        <QuestionsEditor
          header={fields}
          standard={standards.find((one) => one.id === form.values.standardId)}
          questions={form.values.questions}
          error={form.errorAt('questions')}
          onChange={(questions) => form.set({ questions, checklistId: null })}
        />
      )}
    </FormScreen>
  );
}
