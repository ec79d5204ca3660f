import { isOpenOrder, type WorkOrder } from '@hqms/domain/maintenance';
import type { ReactElement } from 'react';
import { RecordMark, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useOrderLook } from './useOrderLook';

interface OrderRowProps {
  order: WorkOrder;
  /** The screen already names the equipment. */
  untitled?: boolean;
}

export function OrderRow({ order, untitled }: OrderRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { icon, tone, title, status, timing } = useOrderLook(order);
  const words = untitled
    ? { title: order.description, caption: timing?.label, status }
    : { title, caption: order.description, status: isOpenOrder(order) ? timing : status };
  return (
    <Row
      {...{ icon, tone, ...words }}
      trailing={<RecordMark id={order.id} />}
      onPress={() => navigation.navigate('WorkOrder', { id: order.id })}
    />
  );
}
