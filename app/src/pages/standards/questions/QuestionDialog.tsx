import { LIMITS } from '@hqms/domain/records';
import { questionSchema, type Clause, type Question } from '@hqms/domain/standards';
import { field, trimmedOrNull } from '@hqms/domain/validation';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, TextField, useForm } from '../../../components';
import { useWorkspace } from '../../../services/core';
import { ItemDialog } from '../parts/ItemDialog';
import type { EditedItem } from '../parts/useListEditing';
import { clauseOptions } from './clauseOptions';

interface QuestionDialogProps {
  edited: EditedItem<Question>;
  clauses: readonly Clause[];
  /** The section that a new question starts in. */
  lastSection: string | null;
}

export function QuestionDialog({ edited, clauses, lastSection }: QuestionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { newId } = useWorkspace();
  const { item, total, onSave } = edited;
  const options = useMemo(() => clauseOptions(clauses), [clauses]);
  const form = useForm({
    schema: questionSchema.shape({ position: field.whole(1, total).defined() }),
    initialValues: {
      question: item?.question ?? '',
      section: (item ? item.section : lastSection) ?? '',
      guidance: item?.guidance ?? '',
      clauseId: item?.clauseId ?? null,
      position: edited.position,
    },
    onSubmit: ({ question, section, guidance, clauseId = null, position }) =>
      onSave(
        {
          id: item?.id ?? newId(),
          question: question.trim(),
          section: trimmedOrNull(section),
          guidance: trimmedOrNull(guidance),
          clauseId,
        },
        position - 1,
      ),
  });

  return (
    <ItemDialog
      title={item ? t('standards.questions.edit', { number: edited.position }) : t('standards.questions.new')}
      form={form}
      position={form.field('position')}
      edited={edited}
      hasRoom={total < LIMITS.questions}
    >
      <TextField
        label={t('standards.fields.question')}
        multiline
        lines={2}
        autoFocus={!item}
        {...form.field('question')}
      />
      <TextField label={t('standards.fields.section')} optional {...form.field('section')} />
      <TextField
        label={t('standards.fields.guidance')}
        optional
        multiline
        lines={1}
        {...form.field('guidance')}
      />
      {options.length > 0 && (
        <PickerField
          label={t('standards.fields.clause')}
          optional
          options={options}
          onClear={() => form.set({ clauseId: null })}
          {...form.field('clauseId')}
        />
      )}
    </ItemDialog>
  );
}
