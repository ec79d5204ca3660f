import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useCount } from '../../services/core';
import { useFigure } from '../../services/dashboard';
import { orderResource } from '../../services/maintenance';

/** The Dashboard's figure. It opens the list that it counts. */
export function OverdueOrders(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useFigure(orderResource, { overdue: true }, (figures) => figures.overdueWorkOrders);
  const open = useCount(orderResource, { open: true });
  return (
    <FigureCard
      icon="maintenance"
      tone={count === undefined ? 'neutral' : count > 0 ? 'bad' : 'good'}
      figure={count ?? '–'}
      label={t('maintenance.overdueFigure')}
      caption={open === undefined ? ' ' : t('maintenance.openCount', { count: open })}
      onPress={() => navigation.navigate('Maintenance', { section: 'orders', view: 'overdue' })}
    />
  );
}
