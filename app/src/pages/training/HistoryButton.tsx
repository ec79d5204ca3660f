import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppNavigation } from '../../navigation';

export function HistoryButton({ rootId }: { rootId: Id }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('common.history')}
      icon="clock"
      variant="secondary"
      compact
      onPress={() => navigation.navigate('History', { rootId })}
    />
  );
}
