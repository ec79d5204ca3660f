import { newVersionSchema } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, Text, TextField, useForm } from '../../../components';

const noteSchema = newVersionSchema.pick(['changeNote']);

interface NoteDialogProps {
  title: string;
  message?: string;
  initial?: string;
  submitLabel?: string;
  onSubmit: (changeNote: string) => unknown;
  onClose: () => void;
}

/** Asks what a version changes. */
export function NoteDialog({ message, initial = '', onSubmit, ...dialog }: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: noteSchema,
    initialValues: { changeNote: initial },
    onSubmit: ({ changeNote }) => onSubmit(changeNote.trim()),
  });
  return (
    <FormDialog {...dialog} form={form}>
      {message !== undefined && <Text>{message}</Text>}
      <TextField label={t('documents.fields.changeNote')} multiline autoFocus {...form.field('changeNote')} />
    </FormDialog>
  );
}
