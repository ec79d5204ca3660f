import { isOverdue, type ActionDetail } from '@hqms/domain/actions';
import { daysBetween } from '@hqms/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Facts, Passage, RecordHeading, useFormat } from '../../../components';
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
  const origin = [t(`actions.sources.${action.sourceType}`), action.sourceLabel, department];
  const due = isLate
    ? t('actions.daysLate', { day: format.day(action.dueDate), count: daysBetween(action.dueDate, today) })
    : format.fullDay(action.dueDate);

  return (
    <Card>
      <RecordHeading
        id={action.id}
        title={action.description}
        caption={origin.filter(Boolean).join(' · ')}
        pills={[status]}
      />
      <Facts>
        <Fact
          label={t('actions.owner')}
          value={isOwnerless ? t('actions.deactivated', { name }) : name}
          tone={isOwnerless ? 'bad' : undefined}
        />
        <Fact label={t('actions.dueDate')} value={due} tone={isLate ? 'bad' : undefined} />
      </Facts>
      <Passage label={t('actions.rootCause')} text={action.rootCause} />
      <ActionVerbs action={action} onWithdrawn={onWithdrawn} />
    </Card>
  );
}
