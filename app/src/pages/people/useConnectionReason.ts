import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/core';

/** Why a change that cannot be queued is disabled, or null while the server answers. */
export function useConnectionReason(): string | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : t('common.needsConnection');
}
