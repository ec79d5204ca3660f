import type { Id } from '@hqms/domain/records';
import { newProgramSchema, type QuizQuestion, type TrainingProgram } from '@hqms/domain/training';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FieldRow,
  FormScreen,
  NumberField,
  PickerField,
  TextField,
  toast,
  useForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useAll, useRecord, useRecordSync } from '../../../services/core';
import { documentResource } from '../../../services/documents';
import { useTrainingWrites } from '../../../services/training';
import { QuestionsField } from './QuestionsField';

interface ProgramValues {
  title: string;
  documentId: Id | null;
  validityMonths: number | null;
  passMark: number | null;
  questions: QuizQuestion[];
}

const BLANK: ProgramValues = { title: '', documentId: null, validityMonths: 12, passMark: 80, questions: [] };

export function ProgramForm({ program }: { program?: TrainingProgram }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useTrainingWrites();
  const [opened] = useState(program);
  const { title, documentId, validityMonths, passMark, questions } = opened ?? BLANK;
  const form = useForm({
    schema: newProgramSchema,
    problems: useRecordSync(opened?.id).parked[0]?.error?.problems,
    initialValues: { title, documentId, validityMonths, passMark, questions },
    async onSubmit(input) {
      if (opened) {
        await writes.editProgram(opened, input);
        navigation.goBack();
      } else {
        navigation.replace('TrainingProgram', { id: (await writes.addProgram(input)).id });
      }
      toast(t('common.saved'));
    },
  });
  const approved = useAll(documentResource, { status: 'approved' }).items;
  // One that was withdrawn since it was chosen must still show, or it could not be taken off.
  const chosen = useRecord(documentResource, form.values.documentId).data;
  const isUnreadable = chosen !== undefined && chosen.status !== 'approved';
  const documents = isUnreadable ? [chosen, ...approved] : approved;

  return (
    <FormScreen form={form} title={t(opened ? 'training.editProgram' : 'training.newProgram')}>
      <Card title={t('training.fields.program')}>
        <TextField label={t('training.fields.title')} {...form.field('title')} />
        <PickerField
          label={t('training.fields.document')}
          optional
          hint={t(isUnreadable ? 'training.content.unavailable' : 'training.form.documentHint')}
          options={documents.map((one) => ({ value: one.id, label: one.title, caption: one.folder }))}
          {...form.field('documentId')}
          onClear={() => form.set({ documentId: null })}
        />
        <FieldRow>
          <NumberField label={t('training.fields.passMark')} {...form.field('passMark')} />
          <NumberField
            label={t('training.fields.validityMonths')}
            hint={t('training.form.validityHint')}
            {...form.field('validityMonths')}
          />
        </FieldRow>
      </Card>
      <QuestionsField {...form.field('questions')} />
    </FormScreen>
  );
}
