import { isOpenOrder, mayChangeOrderPhotos, mayMaintain, type WorkOrder } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, PhotoStrip, ScrollPane } from '../../../components';
import { Passage } from '../../../components/base/Passage';
import { RecordHeading } from '../../../components/layout/RecordHeading';
import { ParkedNotice } from '../../../components/sync/ParkedNotice';
import { useAppNavigation } from '../../../navigation';
import { useActor, useHeld, useRecord } from '../../../services/core';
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

  return (
    <>
      <ParkedNotice
        id={id}
        onEdit={mayMaintain(actor) ? () => navigation.navigate('WorkLog', { id }) : undefined}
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
