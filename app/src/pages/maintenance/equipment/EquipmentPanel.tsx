import { mayMaintain, mayReadAllMaintenance, type Equipment } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Fact,
  Facts,
  Loaded,
  ParkedNotice,
  RecordHeading,
  ScrollPane,
  useFormat,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useDepartments, useRecord } from '../../../services/core';
import { equipmentResource } from '../../../services/maintenance';
import { SchedulesCard } from '../schedules/SchedulesCard';
import { EquipmentVerbs } from './EquipmentVerbs';
import { OrdersCard } from './OrdersCard';
import { statusPill } from './statusPill';

export function EquipmentPanel({ id }: { id: Id }): ReactElement {
  return (
    <ScrollPane key={id}>
      <Loaded read={useRecord(equipmentResource, id)}>
        {(equipment) => <Cards equipment={equipment} />}
      </Loaded>
    </ScrollPane>
  );
}

function Cards({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const actor = useActor();
  const department = useDepartments().nameOf(equipment.departmentId);
  const { id } = equipment;

  return (
    <>
      <ParkedNotice id={id} onEdit={() => navigation.navigate('EquipmentEditor', { id })} />
      <Card>
        <RecordHeading
          id={id}
          title={equipment.name}
          caption={equipment.assetTag}
          pills={[statusPill(equipment, t)]}
        />
        <Facts>
          <Fact label={t('maintenance.fields.location')} value={equipment.location} />
          <Fact label={t('common.department')} value={department || t('common.none')} />
          <Fact
            label={t('maintenance.fields.criticality')}
            value={t(`maintenance.criticalities.${equipment.criticality}`)}
          />
          <Fact label={t('maintenance.fields.commissionedAt')} value={format.day(equipment.commissionedAt)} />
        </Facts>
        {mayReadAllMaintenance(actor) && (
          <EquipmentVerbs equipment={equipment} maintains={mayMaintain(actor)} />
        )}
      </Card>
      {mayReadAllMaintenance(actor) && <SchedulesCard equipment={equipment} />}
      <OrdersCard equipment={equipment} />
    </>
  );
}
