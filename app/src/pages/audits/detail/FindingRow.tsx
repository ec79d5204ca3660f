import { isOverdue, type ActionStatus, type CorrectiveAction } from '@hqms/domain/actions';
import type { AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, useFormat, type PillProps } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { usePeople, useToday } from '../../../services/core';
import type { Tone } from '../../../theme';

const TONES: Record<ActionStatus, Tone> = {
  open: 'neutral',
  submitted: 'warning',
  verified: 'good',
  reopened: 'bad',
};

interface FindingRowProps {
  item: AuditItem;
  action: CorrectiveAction | undefined;
  /** In how many audits running before this one its question failed. */
  earlierFailures: number;
}

export function FindingRow({ item, action, earlierFailures }: FindingRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const people = usePeople();
  const today = useToday();
  const isFixed = action?.status === 'verified';

  function status(): PillProps {
    if (!action) return { tone: 'bad', label: t('round.audit.noAction') };
    const label = t(`round.action.statuses.${action.status}`);
    if (!isOverdue(action, today)) return { tone: TONES[action.status], label };
    return { tone: 'bad', icon: 'clock', label: `${label} · ${t('common.overdue')}` };
  }
  const facts = [
    t(`round.grades.${item.grade}`),
    earlierFailures > 0 && t('round.audit.failedRunning', { count: earlierFailures + 1 }),
    action && people.nameOf(action.ownerId),
    action?.verifiedAt && t('round.action.verifiedOn', { day: format.dayOf(action.verifiedAt) }),
    action && !isFixed && t('round.action.due', { day: format.day(action.dueDate) }),
  ];
  const gradeTone = item.grade === 'minor' ? 'warning' : 'bad';

  return (
    <Row
      icon={isFixed ? 'tick' : 'warning'}
      tone={isFixed ? 'good' : gradeTone}
      title={item.question}
      caption={[facts.filter(Boolean).join(' · '), action?.description].filter(Boolean).join('\n')}
      status={status()}
      onPress={() =>
        action
          ? navigation.navigate('Action', { id: action.id })
          : navigation.navigate('Round', { id: item.auditId, itemId: item.id })
      }
    />
  );
}
