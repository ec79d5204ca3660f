import { mayReadAllMaintenance } from '@hqms/domain/maintenance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import { useActor } from '../../services/core';
import { EquipmentSection } from './equipment/EquipmentSection';
import { OrdersSection } from './orders/OrdersSection';
import { SchedulesSection } from './schedules/SchedulesSection';

const SECTIONS = { orders: OrdersSection, equipment: EquipmentSection, schedules: SchedulesSection };
const NAMES = ['orders', 'equipment', 'schedules'] as const;

export function MaintenanceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Maintenance'>();
  const wanted = useParams<'Maintenance'>()?.section;
  if (!mayReadAllMaintenance(useActor())) return <OrdersSection />;

  const section = NAMES.find((name) => name === wanted) ?? 'orders';
  const Section = SECTIONS[section];
  const switcher = (
    <Segmented
      label={t('common.tabs.Maintenance')}
      options={NAMES.map((value) => ({ value, label: t(`maintenance.sections.${value}`) }))}
      value={section}
      onChange={(next) => navigation.setParams({ section: next })}
    />
  );
  return <Section switcher={switcher} />;
}
