import { mayRunAudits } from '@hqms/domain/audits';
import { auditsOwnDepartment } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PersonField, Stack } from '../../components';
import { useDepartments, usePeople } from '../../services/core';

interface LeadAuditorFieldProps {
  value: Id | null;
  onChange: (id: Id) => void;
  error?: string;
  /** The department to be audited. */
  departmentId?: Id | null;
}

export function LeadAuditorField({ departmentId, ...field }: LeadAuditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const lead = usePeople().get(field.value);
  const department = useDepartments().nameOf(departmentId);
  return (
    <Stack>
      <PersonField label={t('audits.editor.leadAuditor')} only={mayRunAudits} {...field} />
      {auditsOwnDepartment(lead, departmentId ?? undefined) && (
        <Notice message={t('audits.editor.ownDepartment', { name: lead?.displayName, department })} />
      )}
    </Stack>
  );
}
