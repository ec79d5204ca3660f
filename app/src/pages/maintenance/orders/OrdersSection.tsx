import { mayMaintain, type OrderFilter } from '@hqms/domain/maintenance';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ListDetail,
  RecordList,
  Screen,
  SearchField,
  StatusTabs,
  Toolbar,
  useShownRecord,
} from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useActor, useCount, useList } from '../../../services/core';
import { orderResource } from '../../../services/maintenance';
import { OrderCard } from './OrderCard';
import { OrderPanel } from './OrderPanel';

const VIEWS = ['open', 'overdue', 'completed', 'cancelled'] as const;

const FILTERS: Record<(typeof VIEWS)[number], OrderFilter> = {
  open: { open: true },
  overdue: { overdue: true },
  completed: { status: 'completed' },
  cancelled: { status: 'cancelled' },
};

export function OrdersSection({ switcher }: { switcher?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Maintenance'>();
  const actor = useActor();
  const { view = 'open', assigneeId } = useParams<'Maintenance'>() ?? {};
  const [q, setQ] = useState('');
  const filter = { ...FILTERS[view], assigneeId };
  const list = useList(orderResource, filter, { q });
  const counts: Partial<Record<typeof view, number>> = {
    open: useCount(orderResource, { ...FILTERS.open, assigneeId }, { q }),
    overdue: useCount(orderResource, { ...FILTERS.overdue, assigneeId }, { q }),
  };
  const shown = useShownRecord(list.topId, JSON.stringify([filter, q]), (id) =>
    navigation.navigate('WorkOrder', { id }),
  );

  const toolbar = (
    <Toolbar
      tabs={
        <StatusTabs
          options={VIEWS.map((value) => ({
            value,
            label: t(`maintenance.views.${value}`),
            count: counts[value],
          }))}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      }
      search={<SearchField onSearch={setQ} />}
    >
      {mayMaintain(actor) && (
        <Chip
          label={t('maintenance.mine')}
          role="checkbox"
          selected={assigneeId !== undefined}
          onPress={() => navigation.setParams({ assigneeId: assigneeId ? undefined : actor.userId })}
        />
      )}
    </Toolbar>
  );
  const cards = (
    <RecordList
      list={list}
      isFiltered={Boolean(q || assigneeId)}
      empty={{
        icon: 'maintenance',
        title: t(`maintenance.empty.${view}`),
        hint: t('maintenance.empty.ordersHint'),
      }}
      renderItem={(order) => (
        <OrderCard order={order} selected={order.id === shown.id} onPress={() => shown.show(order.id)} />
      )}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Maintenance')}
      subtitle={t(actor.role === 'staff' ? 'maintenance.subtitles.own' : 'maintenance.subtitles.orders')}
      actions={switcher}
      mainAction={{
        label: t('maintenance.request'),
        icon: 'add',
        onPress: () => navigation.navigate('RepairRequest'),
      }}
      toolbar={toolbar}
      scroll={false}
    >
      {shown.id ? <ListDetail list={cards} detail={<OrderPanel id={shown.id} />} /> : cards}
    </Screen>
  );
}
