import { isLate, type Audit, type AuditStatus } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, Notice, Pill, RecordMark, Stack, Text, useFormat } from '../../../components';
import { useDepartments, usePeople, useToday } from '../../../services/core';
import { space, type Tone } from '../../../theme';

const TONES: Record<AuditStatus, Tone> = {
  planned: 'neutral',
  inProgress: 'progress',
  completed: 'warning',
  closed: 'good',
  cancelled: 'neutral',
};

interface AuditHeadingProps {
  audit: Audit;
  untitled: boolean;
}

export function AuditHeading({ audit, untitled }: AuditHeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople();
  const today = useToday();
  const department = useDepartments().nameOf(audit.departmentId);
  const { status, startedAt, completedAt, closedAt } = audit;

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
          {isLate(audit, today) && <Pill tone="bad" icon="clock" label={t('round.audit.late')} />}
          <Pill tone={TONES[status]} label={t(`round.audit.statuses.${status}`)} />
        </Inline>
      </Inline>
      {audit.cancelReason !== null && (
        <Notice tone="neutral" icon="cross" title={t('round.audit.cancelled')} message={audit.cancelReason} />
      )}
      {closedAt && (
        <Notice
          tone="good"
          icon="lock"
          message={t('round.audit.closedBy', {
            name: people.nameOf(audit.closedById),
            when: format.instant(closedAt),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minWidth: 0 } });
