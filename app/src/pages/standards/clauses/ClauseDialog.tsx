import { LIMITS } from '@hqms/domain/records';
import { clauseSchema, type Clause } from '@hqms/domain/standards';
import { field } from '@hqms/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, useForm } from '../../../components';
import { useWorkspace } from '../../../services/core';
import { ItemDialog } from '../parts/ItemDialog';
import type { EditedItem } from '../parts/useListEditing';

export function ClauseDialog({ edited }: { edited: EditedItem<Clause> }): ReactElement {
  const { t } = useTranslation();
  const { newId } = useWorkspace();
  const { item, total, onSave } = edited;
  const form = useForm({
    schema: clauseSchema.shape({ position: field.whole(1, total).defined() }),
    initialValues: { ref: item?.ref ?? '', text: item?.text ?? '', position: edited.position },
    onSubmit: ({ ref, text, position }) =>
      onSave({ id: item?.id ?? newId(), ref: ref.trim(), text: text.trim() }, position - 1),
  });
  return (
    <ItemDialog
      title={item ? t('standards.clauses.edit', { number: edited.position }) : t('standards.clauses.new')}
      form={form}
      position={form.field('position')}
      edited={edited}
      hasRoom={total < LIMITS.clauses}
    >
      <TextField
        label={t('standards.fields.ref')}
        optional
        autoFocus={!item}
        autoCorrect={false}
        {...form.field('ref')}
      />
      <TextField label={t('standards.fields.text')} multiline {...form.field('text')} />
    </ItemDialog>
  );
}
