import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { EquipmentPanel } from './EquipmentPanel';

export function EquipmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('maintenance.fields.equipment')} scroll={false} narrow>
      <EquipmentPanel id={useParams<'Equipment'>().id} />
    </Screen>
  );
}
