import { field } from '@hqms/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, Text, TextField, toast, useForm } from '../../../components';
import { useAuditWrites } from '../../../services/audits';
import { usePlanningWrites } from '../../../services/planning';
import { ScopeField } from './ScopeField';
import { useScope, type ChangeDialogProps } from './useScope';

const schema = field.versionAndReason.pick(['reason']);

export function CancelDialog({ audit, onClose }: ChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const audits = useAuditWrites();
  const planning = usePlanningWrites();
  const scope = useScope(audit);
  const { isSeries, count } = scope;
  const form = useForm({
    schema,
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      await (isSeries ? planning.cancelSeries(audit, reason) : audits.cancel(audit, reason));
      toast(t('planning.change.cancelled', { count }));
    },
  });
  return (
    <FormDialog
      destructive
      title={t('planning.change.cancel')}
      submitLabel={isSeries ? t('planning.change.cancelSeries', { count }) : t('planning.change.cancel')}
      cancelLabel={t('common.back')}
      form={form}
      onClose={onClose}
    >
      <Text>{t('planning.change.cancelMessage')}</Text>
      <TextField label={t('common.reason')} multiline autoFocus {...form.field('reason')} />
      <ScopeField scope={scope} />
    </FormDialog>
  );
}
