import type { Equipment, EquipmentStatus } from '@hqms/domain/maintenance';
import type { TFunction } from 'i18next';
import type { PillProps } from '../../../components';
import type { Tone } from '../../../theme';

const TONES: Record<EquipmentStatus, Tone> = { inService: 'good', down: 'bad', retired: 'neutral' };

export const statusPill = ({ status }: Equipment, t: TFunction): PillProps => ({
  tone: TONES[status],
  label: t(`maintenance.equipmentStatuses.${status}`),
});
