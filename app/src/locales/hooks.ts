import type { Problem } from '@hqms/domain/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isLanguage, type Language } from './languages';

export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}

/** Words a domain or server problem in the user's language. A code from a newer server keeps its English. */
export function useProblemText(): (problem: Problem & { message?: string }) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ code, params, message }) => t(`errors.${code}`, { replace: params, defaultValue: message ?? code }),
    [t],
  );
}
