import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useChecklist } from '../../../services/standards';
import { ChecklistPanel } from './ChecklistPanel';

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useChecklist(useParams<'Checklist'>().id);
  return (
    <LoadedScreen read={read} title={t('standards.checklist')}>
      {(checklist) => (
        <Screen title={checklist.title} subtitle={t('standards.checklist')} scroll={false} narrow>
          <ChecklistPanel checklist={checklist} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
