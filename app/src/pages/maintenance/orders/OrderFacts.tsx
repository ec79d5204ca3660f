import {
  isDowntimeRunning,
  lengthOf,
  mayReadAllMaintenance,
  spellsOf,
  type WorkOrder,
} from '@hqms/domain/maintenance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Fact, Facts, Passage, useFormat } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useOccasion, usePeople } from '../../../services/core';

export function OrderFacts({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const people = usePeople();
  const spells = spellsOf(order, useOccasion()().now);
  const minutes = Math.round(spells.reduce((total, spell) => total + lengthOf(spell), 0) / 60_000);
  const length = t('maintenance.duration', {
    hours: format.number(Math.floor(minutes / 60)),
    minutes: minutes % 60,
  });
  const isRunning = isDowntimeRunning(order);

  const link = mayReadAllMaintenance(useActor()) && (
    <Button
      label={t('maintenance.openEquipment')}
      icon="equipment"
      variant="secondary"
      compact
      onPress={() => navigation.navigate('Equipment', { id: order.equipmentId })}
    />
  );

  return (
    <Card title={t('maintenance.details')} trailing={link}>
      <Facts>
        <Fact
          label={t('maintenance.fields.requestedBy')}
          value={order.requestedById ? people.nameOf(order.requestedById) : t('maintenance.bySchedule')}
        />
        <Fact label={t('maintenance.fields.requestedAt')} value={format.instant(order.requestedAt)} />
        <Fact label={t('maintenance.fields.dueDate')} value={format.fullDay(order.dueDate)} />
        <Fact
          label={t('maintenance.fields.assignee')}
          value={people.nameOf(order.assigneeId) || t('maintenance.nobody')}
        />
        {order.completedAt && (
          <Fact label={t('maintenance.fields.completedAt')} value={format.instant(order.completedAt)} />
        )}
        {order.downtimeStart && (
          <Fact label={t('maintenance.fields.downtimeStart')} value={format.instant(order.downtimeStart)} />
        )}
        {order.downtimeEnd && (
          <Fact label={t('maintenance.fields.downtimeEnd')} value={format.instant(order.downtimeEnd)} />
        )}
        {spells.length > 0 && (
          <Fact
            label={t('maintenance.fields.downtime')}
            value={isRunning ? t('maintenance.soFar', { length }) : length}
            tone={isRunning ? 'bad' : undefined}
          />
        )}
      </Facts>
      <Passage label={t('maintenance.fields.workNote')} text={order.workNote} />
      <Passage label={t('maintenance.fields.partsNote')} text={order.partsNote} />
    </Card>
  );
}
