import { useCallback } from 'react';
import { useErrorText } from '../../services/core';
import { toast } from './toast';

/** Runs a write from a button, and says how it went: `success`, or why it was refused. */
export function useAttempt(): (write: () => Promise<unknown>, success?: string) => void {
  const errorText = useErrorText();
  return useCallback(
    (write, success) => {
      void (async () => {
        try {
          await write();
          if (success) toast(success);
        } catch (error) {
          toast(errorText(error));
        }
      })();
    },
    [errorText],
  );
}
