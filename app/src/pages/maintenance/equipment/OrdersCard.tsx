import { mayReadAllMaintenance, type Equipment } from '@hqms/domain/maintenance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ReadFallback, Rows, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useList } from '../../../services/core';
import { orderResource } from '../../../services/maintenance';
import { OrderRow } from '../orders/OrderRow';

export function OrdersCard({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useList(orderResource, { equipmentId: equipment.id });
  const empty = mayReadAllMaintenance(useActor()) ? 'orders' : 'visibleOrders';
  const request = equipment.status !== 'retired' && (
    <Button
      label={t('maintenance.request')}
      icon="add"
      variant="secondary"
      compact
      onPress={() => navigation.navigate('RepairRequest', { equipmentId: equipment.id })}
    />
  );

  function content(): ReactElement {
    if (list.loading || list.error) return <ReadFallback read={list} />;
    if (list.items.length === 0) return <Text tone="neutral">{t(`maintenance.empty.${empty}`)}</Text>;
    return (
      <Rows>
        {list.items.map((order) => (
          <OrderRow key={order.id} order={order} untitled />
        ))}
      </Rows>
    );
  }

  return (
    <Card title={t('maintenance.sections.orders')} trailing={request}>
      {content()}
      {list.hasMore && (
        <Button
          label={t('maintenance.earlier')}
          variant="quiet"
          busy={list.loadingMore}
          onPress={list.loadMore}
        />
      )}
    </Card>
  );
}
