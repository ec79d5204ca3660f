import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { Button } from './Button';

interface HistoryButtonProps {
  rootId: Id;
  /** False among full-size buttons. */
  compact?: boolean;
}

export function HistoryButton({ rootId, compact = true }: HistoryButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('common.history')}
      icon="clock"
      variant="secondary"
      compact={compact}
      onPress={() => navigation.navigate('History', { rootId })}
    />
  );
}
