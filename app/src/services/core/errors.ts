import { Refusal } from '@hqms/domain/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../api';
import { useProblemText } from '../../locales';

/** Words anything that a read or a write can throw. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return useCallback(
    (error) => {
      if (error instanceof Refusal) return problemText(error.body);
      return t(`sync.failures.${error instanceof Failure ? error.code : 'unexpected'}`);
    },
    [t, problemText],
  );
}
