import { EQUIPMENT_STATUSES, mayMaintain, type EquipmentFilter } from '@hqms/domain/maintenance';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DepartmentChip,
  ListDetail,
  RecordCard,
  RecordList,
  RecordMark,
  Screen,
  SearchField,
  StatusTabs,
  Toolbar,
  useShownRecord,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useCount, useList } from '../../../services/core';
import { equipmentResource } from '../../../services/maintenance';
import { EquipmentPanel } from './EquipmentPanel';
import { statusPill } from './statusPill';

export function EquipmentSection({ switcher }: { switcher?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const maintains = mayMaintain(useActor());
  const [filter, setFilter] = useState<EquipmentFilter>({});
  const [q, setQ] = useState('');
  const list = useList(equipmentResource, filter, { q });
  const down = useCount(equipmentResource, { ...filter, status: 'down' }, { q });
  const shown = useShownRecord(list.topId, JSON.stringify([filter, q]), (id) =>
    navigation.navigate('Equipment', { id }),
  );
  const statuses = [
    { value: undefined, label: t('common.all') },
    ...EQUIPMENT_STATUSES.map((value) => ({
      value,
      label: t(`maintenance.equipmentStatuses.${value}`),
      count: value === 'down' ? down : undefined,
    })),
  ];

  const cards = (
    <RecordList
      list={list}
      isFiltered={Boolean(q || filter.status || filter.departmentId)}
      empty={{
        icon: 'equipment',
        title: t('maintenance.empty.equipment'),
        hint: t('maintenance.empty.equipmentHint'),
      }}
      renderItem={(equipment) => (
        <RecordCard
          icon="equipment"
          title={equipment.name}
          caption={`${equipment.assetTag} · ${equipment.location}`}
          status={statusPill(equipment, t)}
          trailing={<RecordMark id={equipment.id} />}
          selected={equipment.id === shown.id}
          onPress={() => shown.show(equipment.id)}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Maintenance')}
      subtitle={t('maintenance.subtitles.equipment')}
      actions={switcher}
      mainAction={
        maintains && {
          label: t('maintenance.addEquipment'),
          icon: 'add',
          onPress: () => navigation.navigate('EquipmentEditor'),
        }
      }
      toolbar={
        <Toolbar
          tabs={
            <StatusTabs
              options={statuses}
              value={filter.status}
              onChange={(status) => setFilter({ ...filter, status })}
            />
          }
          search={<SearchField onSearch={setQ} />}
        >
          <DepartmentChip
            value={filter.departmentId}
            onChange={(departmentId) => setFilter({ ...filter, departmentId })}
          />
        </Toolbar>
      }
      scroll={false}
    >
      {shown.id ? <ListDetail list={cards} detail={<EquipmentPanel id={shown.id} />} /> : cards}
    </Screen>
  );
}
