import { equipmentLabel, type MaintenanceSchedule } from '@hqms/domain/maintenance';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard, RecordList, Screen, SearchField, Toolbar } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useHeld, useList } from '../../../services/core';
import { equipmentResource, scheduleResource } from '../../../services/maintenance';
import { useScheduleLook } from './useScheduleLook';

function ScheduleCard({ schedule }: { schedule: MaintenanceSchedule }): ReactElement {
  const navigation = useAppNavigation();
  const equipment = useHeld(equipmentResource, schedule.equipmentId);
  const { interval, status } = useScheduleLook(schedule);
  return (
    <RecordCard
      icon="repeat"
      title={schedule.task}
      caption={equipment ? `${equipmentLabel(equipment)} · ${interval}` : interval}
      status={status}
      onPress={() => navigation.navigate('Equipment', { id: schedule.equipmentId })}
    />
  );
}

export function SchedulesSection({ switcher }: { switcher?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [q, setQ] = useState('');
  return (
    <Screen
      title={t('common.tabs.Maintenance')}
      subtitle={t('maintenance.subtitles.schedules')}
      actions={switcher}
      mainAction={{
        label: t('maintenance.request'),
        icon: 'add',
        onPress: () => navigation.navigate('RepairRequest'),
      }}
      toolbar={<Toolbar search={<SearchField onSearch={setQ} />} />}
      scroll={false}
    >
      <RecordList
        list={useList(scheduleResource, {}, { q })}
        isFiltered={q !== ''}
        empty={{
          icon: 'repeat',
          title: t('maintenance.empty.schedules'),
          hint: t('maintenance.empty.schedulesHint'),
        }}
        renderItem={(schedule) => <ScheduleCard schedule={schedule} />}
      />
    </Screen>
  );
}
