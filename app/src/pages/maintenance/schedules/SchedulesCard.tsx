import { mayMaintain, type Equipment, type MaintenanceSchedule } from '@hqms/domain/maintenance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ReadFallback, RecordMark, Row, Rows, Text } from '../../../components';
import { useActor, useAll } from '../../../services/core';
import { scheduleResource } from '../../../services/maintenance';
import { ScheduleDialog } from './ScheduleDialog';
import { useScheduleLook } from './useScheduleLook';

interface ScheduleRowProps {
  schedule: MaintenanceSchedule;
  onPress: (() => void) | undefined;
}

function ScheduleRow({ schedule, onPress }: ScheduleRowProps): ReactElement {
  const { interval, status } = useScheduleLook(schedule);
  return (
    <Row
      icon="repeat"
      tone={status.tone}
      title={schedule.task}
      caption={interval}
      status={status}
      trailing={<RecordMark id={schedule.id} />}
      onPress={onPress}
    />
  );
}

export function SchedulesCard({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const list = useAll(scheduleResource, { equipmentId: equipment.id });
  const isEditable = mayMaintain(useActor()) && equipment.status !== 'retired';
  const [editing, setEditing] = useState<{ opened?: MaintenanceSchedule }>();

  function content(): ReactElement {
    if (list.loading || list.error) return <ReadFallback read={list} />;
    if (list.items.length === 0) return <Text tone="neutral">{t('maintenance.empty.schedules')}</Text>;
    return (
      <Rows>
        {list.items.map((schedule) => (
          <ScheduleRow
            key={schedule.id}
            schedule={schedule}
            onPress={isEditable ? () => setEditing({ opened: schedule }) : undefined}
          />
        ))}
      </Rows>
    );
  }

  return (
    <Card
      title={t('maintenance.sections.schedules')}
      trailing={
        isEditable && (
          <Button
            label={t('maintenance.addSchedule')}
            icon="add"
            variant="secondary"
            compact
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {content()}
      {editing && (
        <ScheduleDialog
          equipmentId={equipment.id}
          opened={editing.opened}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
