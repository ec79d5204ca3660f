import type { Audit } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, Notice, Pill, RecordMark, Stack, Text, useFormat } from '../../../components';
import { useDepartments, usePeople } from '../../../services/core';
import { space } from '../../../theme';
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
      <Inline wrap>
        <Stack gap={2} style={styles.words}>
          {!untitled && (
            <Text variant="heading" role="heading" aria-level={2}>
              {`${audit.title} · ${department}`}
            </Text>
          )}
          <Text variant="caption">{summary.filter(Boolean).join(' · ')}</Text>
        </Stack>
        <Inline gap={space.xs}>
          <RecordMark id={audit.id} />
          <Pill {...status} />
        </Inline>
      </Inline>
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

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minWidth: 0 } });
