import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useStandard } from '../../../services/standards';
import { StandardPanel } from './StandardPanel';

export function StandardScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useStandard(useParams<'Standard'>().id);
  return (
    <LoadedScreen read={read} title={t('standards.standard')}>
      {(standard) => (
        <Screen title={standard.title} subtitle={t('standards.standard')} scroll={false} narrow>
          <StandardPanel standard={standard} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
