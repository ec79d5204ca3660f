import { actionEditSchema, type CorrectiveAction } from '@hqms/domain/actions';
import type { Day } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import { trimmedOrNull } from '@hqms/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, useForm, type Form } from '../../../components';
import { useActionWrites } from '../../../services/actions';

const schema = actionEditSchema.omit(['version']);

export interface EditValues {
  description: string;
  ownerId: Id;
  dueDate: Day;
  rootCause: string;
  reason: string;
}

/** `opened` is the action as the form first showed it, so that a colleague's change meanwhile is a conflict. */
export function useEditForm(
  action: CorrectiveAction,
  onSaved?: () => void,
): { form: Form<EditValues>; opened: CorrectiveAction } {
  const { t } = useTranslation();
  const writes = useActionWrites();
  const [opened] = useState(action);
  const { description, ownerId, dueDate, rootCause } = opened;
  const form = useForm({
    schema,
    initialValues: { description, ownerId, dueDate, rootCause: rootCause ?? '', reason: '' },
    async onSubmit(input) {
      await writes.edit(opened, { ...input, rootCause: trimmedOrNull(input.rootCause) });
      toast(t('common.saved'));
      onSaved?.();
    },
  });
  return { form, opened };
}
