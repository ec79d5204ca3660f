import { isOpenOrder, mayChangeOrderPhotos, mayMaintain, type WorkOrder } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Loaded,
  ParkedNotice,
  Passage,
  PhotoStrip,
  RecordHeading,
  ScrollPane,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useHeld, useRecord, useRecordSync } from '../../../services/core';
import { equipmentResource, orderResource } from '../../../services/maintenance';
import { SourceActions } from '../../actions/SourceActions';
import { OrderFacts } from './OrderFacts';
import { OrderVerbs } from './OrderVerbs';
import { useOrderLook } from './useOrderLook';

export function OrderPanel({ id }: { id: Id }): ReactElement {
  return (
    <ScrollPane key={id}>
      <Loaded read={useRecord(orderResource, id)}>{(order) => <Cards order={order} />}</Loaded>
    </ScrollPane>
  );
}

function Cards({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const equipment = useHeld(equipmentResource, order.equipmentId);
  const { title, pills } = useOrderLook(order);
  const { id, photoIds } = order;
  const takesPhotos = isOpenOrder(order) && mayChangeOrderPhotos(actor, order);
  const caption = [t(`maintenance.types.${order.type}`), equipment?.location].filter(Boolean).join(' · ');
  const isUnsent = useRecordSync(id).parked.some(({ kind, target }) => kind === 'create' && target.id === id);

  return (
    <>
      <ParkedNotice
        id={id}
        onEdit={() => navigation.navigate(isUnsent ? 'RepairRequest' : 'WorkLog', { id })}
      />
      <Card>
        <RecordHeading {...{ id, title, caption, pills }} />
        <Passage
          label={t(order.scheduleId ? 'maintenance.fields.task' : 'maintenance.fields.fault')}
          text={order.description}
        />
        {(takesPhotos || photoIds.length > 0) && (
          <PhotoStrip
            owner={{ type: 'workOrder', id, name: title }}
            photoIds={photoIds}
            editable={takesPhotos}
          />
        )}
        {mayMaintain(actor) && isOpenOrder(order) && equipment && <OrderVerbs {...{ order, equipment }} />}
      </Card>
      <OrderFacts order={order} />
      <SourceActions sourceType="workOrder" sourceId={id} />
    </>
  );
}
