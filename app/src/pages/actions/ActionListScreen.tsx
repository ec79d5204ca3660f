import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useParams } from '../../navigation';
import { ActionRegister } from './ActionRegister';

export function ActionListScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useParams<'ActionList'>()?.filter;
  return (
    <Screen title={t('actions.many')} scroll={false}>
      <ActionRegister key={JSON.stringify(filter)} initialFilter={filter} />
    </Screen>
  );
}
