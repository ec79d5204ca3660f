import type { Audit } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RecordHeading, Text, useFormat } from '../../../components';
import { useDepartments, usePeople } from '../../../services/core';
import { useAuditStatus } from '../status';

interface AuditHeadingProps {
  audit: Audit;
  untitled: boolean;
}

export function AuditHeading({ audit, untitled }: AuditHeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople();
  const status = useAuditStatus(audit);
  const department = useDepartments().nameOf(audit.departmentId);
  const { startedAt, completedAt, closedAt } = audit;

  function when(): string {
    if (completedAt) return t('round.audit.completedOn', { day: format.dayOf(completedAt) });
    if (startedAt) return t('round.started', { when: format.dayOf(startedAt) });
    return t('round.audit.scheduledFor', { day: format.day(audit.scheduledDate) });
  }
  const summary = [audit.standardCode, when(), startedAt && t('round.audit.tally', audit.tally)];

  return (
    <>
      <RecordHeading
        id={audit.id}
        title={untitled ? undefined : `${audit.title} · ${department}`}
        caption={summary.filter(Boolean).join(' · ')}
        pills={[status]}
      />
      {closedAt && (
        <Text variant="strong">
          {t('round.audit.closedBy', {
            name: people.nameOf(audit.closedById),
            when: format.instant(closedAt),
          })}
        </Text>
      )}
      {audit.cancelReason !== null && (
        <Notice tone="neutral" icon="cross" title={t('round.audit.cancelled')} message={audit.cancelReason} />
      )}
    </>
  );
}
