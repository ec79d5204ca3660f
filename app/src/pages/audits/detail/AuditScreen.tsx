import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useAuditRecord } from '../../../services/audits';
import { useDepartments } from '../../../services/core';
import { AuditPanel } from './AuditPanel';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Audit'>();
  const audit = useAuditRecord(id).data;
  const department = useDepartments().nameOf(audit?.departmentId);
  return (
    <Screen title={audit?.title ?? t('round.audit.title')} subtitle={department} scroll={false} narrow>
      <AuditPanel auditId={id} untitled />
    </Screen>
  );
}
