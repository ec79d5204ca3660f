import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { ComplaintPanel } from './ComplaintPanel';

export function ComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('complaints.one')} scroll={false} narrow>
      <ComplaintPanel id={useParams<'Complaint'>().id} />
    </Screen>
  );
}
