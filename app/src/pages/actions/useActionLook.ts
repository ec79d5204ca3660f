import { isOverdue, type ActionStatus, type CorrectiveAction } from '@hqms/domain/actions';
import { useTranslation } from 'react-i18next';
import { useFormat, type PillProps } from '../../components';
import { useActor, useDepartments, usePeople, useToday } from '../../services/core';
import type { Tone } from '../../theme';

export const ACTION_TONES: Record<ActionStatus, Tone> = {
  open: 'neutral',
  submitted: 'warning',
  verified: 'good',
  reopened: 'bad',
};

export interface ActionLook {
  tone: Tone;
  status: PillProps;
  /** Where, whose and when. */
  caption: string;
}

/** How an action reads in any row or card. */
export function useActionLook(action: CorrectiveAction): ActionLook {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { userId } = useActor();
  const owner = usePeople().nameOf(action.ownerId);
  const department = useDepartments().nameOf(action.departmentId);
  const isLate = isOverdue(action, today);
  const tone = isLate ? 'bad' : ACTION_TONES[action.status];

  function label(): string {
    const status = t(`actions.statuses.${action.status}`);
    if (!isLate) return status;
    return action.status === 'open' ? t('common.overdue') : `${status} · ${t('common.overdue')}`;
  }

  function when(): string {
    if (action.verifiedAt) return t('actions.verifiedOn', { day: format.dayOf(action.verifiedAt) });
    if (action.submittedAt) return t('actions.sent', { day: format.dayOf(action.submittedAt) });
    return action.dueDate === today
      ? t('actions.dueToday')
      : t('actions.due', { day: format.day(action.dueDate) });
  }

  const facts = [department || action.sourceLabel, action.ownerId !== userId && owner, when()];
  return { tone, status: { tone, label: label() }, caption: facts.filter(Boolean).join(' · ') };
}
