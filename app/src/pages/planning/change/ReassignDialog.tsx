import { seriesEditSchema } from '@hqms/domain/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, toast, useForm } from '../../../components';
import { useAuditWrites } from '../../../services/audits';
import { usePlanningWrites } from '../../../services/planning';
import { LeadAuditorField } from '../../audits/LeadAuditorField';
import { ScopeField } from './ScopeField';
import { useScope, type ChangeDialogProps } from './useScope';

const schema = seriesEditSchema.pick(['leadAuditorId']);

export function ReassignDialog({ audit, onClose }: ChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const audits = useAuditWrites();
  const planning = usePlanningWrites();
  const scope = useScope(audit);
  const form = useForm({
    schema,
    initialValues: { leadAuditorId: audit.leadAuditorId },
    async onSubmit(edit) {
      await (scope.isSeries ? planning.editSeries(audit, edit) : audits.edit(audit, edit));
      toast(t('planning.change.reassigned', { count: scope.count }));
    },
  });
  return (
    <FormDialog title={t('planning.change.reassign')} form={form} onClose={onClose}>
      <LeadAuditorField departmentId={audit.departmentId} {...form.field('leadAuditorId')} />
      <ScopeField scope={scope} />
    </FormDialog>
  );
}
