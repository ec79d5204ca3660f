import type { WorkOrder } from '@hqms/domain/maintenance';
import type { ReactElement } from 'react';
import { Inline, Pill, RecordCard, RecordMark } from '../../../components';
import { space } from '../../../theme';
import { useOrderLook } from './useOrderLook';

interface OrderCardProps {
  order: WorkOrder;
  selected: boolean;
  onPress: () => void;
}

export function OrderCard({ order, ...card }: OrderCardProps): ReactElement {
  const { icon, tone, title, pills } = useOrderLook(order);
  return (
    <RecordCard {...card} {...{ icon, tone, title }} caption={order.description}>
      <Inline wrap gap={space.xs}>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
        <RecordMark id={order.id} />
      </Inline>
    </RecordCard>
  );
}
