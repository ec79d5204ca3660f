import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { DocumentPanel } from './DocumentPanel';

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('documents.one')} scroll={false} narrow>
      <DocumentPanel id={useParams<'Document'>().id} />
    </Screen>
  );
}
