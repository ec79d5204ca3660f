import {
  equipmentLabel,
  isOpenOrder,
  isOrderOverdue,
  type OrderStatus,
  type WorkOrder,
} from '@hqms/domain/maintenance';
import { useTranslation } from 'react-i18next';
import { useFormat, type IconName, type PillProps } from '../../../components';
import { useHeld, useRecord, useToday } from '../../../services/core';
import { equipmentResource } from '../../../services/maintenance';
import type { Tone } from '../../../theme';

const TONES: Record<OrderStatus, Tone> = {
  requested: 'accent',
  assigned: 'progress',
  inProgress: 'progress',
  completed: 'good',
  cancelled: 'neutral',
};

export interface OrderLook {
  icon: IconName;
  tone: Tone;
  /** Its equipment's name and tag. */
  title: string;
  status: PillProps;
  /** When it is due or was completed. */
  timing: PillProps | undefined;
  /** All that apply: those two, and whether the equipment is down. */
  pills: PillProps[];
}

export function useOrderLook(order: WorkOrder): OrderLook {
  const { t } = useTranslation();
  const format = useFormat();
  const isOverdue = isOrderOverdue(order, useToday());
  const equipment = useHeld(equipmentResource, order.equipmentId);
  // The register is prefetched, so this asks only for equipment that is newer than the device's copy.
  useRecord(equipmentResource, equipment ? undefined : order.equipmentId);

  function timingOf(): PillProps | undefined {
    if (order.completedAt) return { icon: 'tick', label: format.dayOf(order.completedAt) };
    if (!isOpenOrder(order)) return undefined;
    const day = format.day(order.dueDate);
    return isOverdue
      ? { icon: 'clock', tone: 'bad', label: t('maintenance.overdueSince', { day }) }
      : { icon: 'clock', label: t('maintenance.dueOn', { day }) };
  }
  const status: PillProps = {
    tone: TONES[order.status],
    label: t(`maintenance.orderStatuses.${order.status}`),
  };
  const timing = timingOf();
  const down: PillProps | undefined =
    isOpenOrder(order) && equipment?.status === 'down'
      ? { tone: 'bad', icon: 'warning', label: t('maintenance.equipmentStatuses.down') }
      : undefined;

  return {
    icon: order.type === 'preventive' ? 'repeat' : 'maintenance',
    tone: isOverdue ? 'bad' : TONES[order.status],
    title: equipment ? equipmentLabel(equipment) : t('maintenance.order'),
    status,
    timing,
    pills: [status, timing, down].filter((pill) => pill !== undefined),
  };
}
