import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useAction } from '../../../services/actions';
import { useLayout } from '../../../theme';
import { ActionCards } from './ActionCards';

export function ActionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const read = useAction(useParams<'Action'>().id);
  return (
    <Screen title={t('actions.one')} narrow={!isWide}>
      <Loaded read={read}>
        {(action) => (
          <ActionCards action={action} inColumns={isWide} onWithdrawn={() => navigation.goBack()} />
        )}
      </Loaded>
    </Screen>
  );
}
