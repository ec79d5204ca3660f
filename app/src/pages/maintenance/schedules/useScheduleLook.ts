import type { MaintenanceSchedule } from '@hqms/domain/maintenance';
import { useTranslation } from 'react-i18next';
import { useFormat, type PillProps } from '../../../components';
import { useHeld, useToday } from '../../../services/core';
import { equipmentResource } from '../../../services/maintenance';

export function useScheduleLook(schedule: MaintenanceSchedule): { interval: string; status: PillProps } {
  const { t } = useTranslation();
  const day = useFormat().day(schedule.nextDue);
  const isOverdue = schedule.nextDue < useToday();
  const isStopped = useHeld(equipmentResource, schedule.equipmentId)?.status === 'retired';
  const interval = t('maintenance.every', { count: schedule.intervalDays });
  if (isStopped) return { interval, status: { label: t('maintenance.equipmentStatuses.retired') } };
  return {
    interval,
    status: isOverdue
      ? { tone: 'bad', label: t('maintenance.overdueSince', { day }) }
      : { tone: 'progress', label: t('maintenance.dueOn', { day }) },
  };
}
