import { isOverdue, type ActionDetail } from '@hqms/domain/actions';
import { daysBetween } from '@hqms/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Fact, Facts, Inline, Pill, RecordMark, Stack, Text, useFormat } from '../../../components';
import { useDepartments, usePeople, useToday } from '../../../services/core';
import { useActionLook } from '../useActionLook';
import { ActionVerbs } from './ActionVerbs';

interface SummaryCardProps {
  action: ActionDetail;
  onWithdrawn: () => void;
}

export function SummaryCard({ action, onWithdrawn }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const owner = usePeople().get(action.ownerId);
  const department = useDepartments().nameOf(action.departmentId);
  const { status } = useActionLook(action);
  const isLate = isOverdue(action, today);
  const isOwnerless = owner?.active === false && action.status !== 'verified';
  const name = owner?.displayName ?? t('common.unknown');
  const due = isLate
    ? t('actions.daysLate', { day: format.day(action.dueDate), count: daysBetween(action.dueDate, today) })
    : format.fullDay(action.dueDate);

  return (
    <Card>
      <Inline wrap>
        <Stack gap={2} style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2} selectable>
            {action.description}
          </Text>
          <Text variant="caption">
            {[t(`actions.sources.${action.sourceType}`), action.sourceLabel, department]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        <RecordMark id={action.id} />
        <Pill {...status} />
      </Inline>
      <Facts>
        <Fact
          label={t('actions.owner')}
          value={isOwnerless ? t('actions.deactivated', { name }) : name}
          tone={isOwnerless ? 'bad' : undefined}
        />
        <Fact label={t('actions.dueDate')} value={due} tone={isLate ? 'bad' : undefined} />
      </Facts>
      {action.rootCause !== null && (
        <Stack gap={2}>
          <Text variant="caption">{t('actions.rootCause')}</Text>
          <Text selectable>{action.rootCause}</Text>
        </Stack>
      )}
      <ActionVerbs action={action} onWithdrawn={onWithdrawn} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minWidth: 0 } });
