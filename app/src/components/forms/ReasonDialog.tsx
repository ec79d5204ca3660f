import { field } from '@hqms/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../base/Text';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';
import { useForm } from './useForm';

const reasonSchema = field.versionAndReason.pick(['reason']);

interface ReasonDialogProps {
  title: string;
  message?: string;
  /** "Reason" unless given. */
  label?: string;
  /** Names the deed, such as "Reopen". */
  submitLabel: string;
  destructive?: boolean;
  onSubmit: (reason: string) => unknown;
  onClose: () => void;
}

/** Asks why, for a change that is logged with its reason. */
export function ReasonDialog({ message, label, onSubmit, ...dialog }: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: reasonSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason.trim()),
  });
  return (
    <FormDialog {...dialog} form={form} cancelLabel={t('common.back')}>
      {message !== undefined && <Text>{message}</Text>}
      <TextField label={label ?? t('common.reason')} multiline autoFocus {...form.field('reason')} />
    </FormDialog>
  );
}
