import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { OrderPanel } from './OrderPanel';

export function WorkOrderScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('maintenance.order')} scroll={false} narrow>
      <OrderPanel id={useParams<'WorkOrder'>().id} />
    </Screen>
  );
}
