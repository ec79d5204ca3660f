import { newFindingSchema } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, PickerField, TextField, useForm } from '../../../components';
import { useAuditWrites } from '../../../services/audits';
import { useRound } from '../state/context';
import { useSections, useSectionName } from '../state/progress';

export function AddFindingDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { controller } = useRound();
  const { auditId, view } = controller;
  const writes = useAuditWrites();
  const named = useSections().filter((section) => section !== null);
  const nameOf = useSectionName(named.length + 1);
  const form = useForm({
    schema: newFindingSchema,
    initialValues: { question: '', section: view.state.section ?? '' },
    toInput: ({ question, section }) => ({
      auditId,
      question,
      section: section || null,
      result: 'nonCompliant',
    }),
    onSubmit: async (input) => controller.reveal((await writes.addFinding(input)).id),
  });
  return (
    <FormDialog
      title={t('round.addFinding.open')}
      submitLabel={t('round.addFinding.submit')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('round.addFinding.question')}
        hint={t('round.addFinding.hint')}
        multiline
        lines={2}
        autoFocus
        {...form.field('question')}
      />
      {named.length > 0 && (
        <PickerField
          label={t('round.progress.section')}
          options={[...named, null].map((section) => ({ value: section ?? '', label: nameOf(section) }))}
          {...form.field('section')}
        />
      )}
    </FormDialog>
  );
}
