import { isTrainingOverdue, type AssignmentStatus } from '@hqms/domain/training';
import { useTranslation } from 'react-i18next';
import { useFormat, type PillProps } from '../../../components';
import { useDepartments, useHeld, usePeople, useToday } from '../../../services/core';
import { programResource, type ShownAssignment } from '../../../services/training';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<AssignmentStatus, Tone> = {
  assigned: 'progress',
  failed: 'warning',
  passed: 'good',
  expired: 'neutral',
};

export interface AssignmentLook {
  program: string;
  /** Their name and department. */
  learner: string;
  tone: Tone;
  status: PillProps;
  timing: PillProps;
}

export function useAssignmentLook(assignment: ShownAssignment): AssignmentLook {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, dueDate, expiresAt, handedIn } = assignment;
  const program = useHeld(programResource, assignment.programId);
  const names = [usePeople().nameOf(assignment.userId), useDepartments().nameOf(assignment.departmentId)];
  const isOverdue = isTrainingOverdue(assignment, useToday());

  function timing(): PillProps {
    if (expiresAt) {
      const key = status === 'expired' ? 'training.timing.wasValid' : 'training.timing.valid';
      return { label: t(key, { day: format.day(expiresAt) }) };
    }
    if (!assignment.learnerActive) return { label: t('training.timing.deactivated') };
    const day = format.day(dueDate);
    return isOverdue
      ? { tone: 'bad', label: t('training.timing.overdue', { day }) }
      : { label: t('training.timing.due', { day }) };
  }

  return {
    program: program?.title ?? t('common.tabs.Training'),
    learner: names.filter(Boolean).join(' · '),
    tone: isOverdue ? 'bad' : STATUS_TONES[status],
    status: handedIn
      ? { tone: 'progress', label: t('training.result.handedIn') }
      : { tone: STATUS_TONES[status], label: t(`training.statuses.${status}`) },
    timing: timing(),
  };
}
