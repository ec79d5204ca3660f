import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

export interface Question {
  title: string;
  message?: string;
  /** Names the deed, such as "Withdraw". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = Question & { resolve: (agreed: boolean) => void };

/** The app's, then one for each open dialog. iOS shows a modal only from within the topmost one. */
const hosts: ((asked: Asked) => void)[] = [];

/** Asks the user, and resolves to their answer. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => hosts.at(-1)?.({ ...question, resolve }));

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked | null>(null);

  useEffect(() => {
    hosts.push(setAsked);
    return () => void hosts.splice(hosts.indexOf(setAsked), 1);
  }, []);
  // A question that is replaced, or whose dialog goes away, counts as declined.
  useEffect(() => () => asked?.resolve(false), [asked]);

  if (!asked) return null;
  const answer = (agreed: boolean) => () => {
    asked.resolve(agreed);
    setAsked(null);
  };
  return (
    <Sheet
      title={asked.title}
      onClose={answer(false)}
      actions={
        <>
          <Button
            label={asked.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={answer(false)}
          />
          <Button
            label={asked.confirmLabel}
            variant={asked.destructive ? 'danger' : 'primary'}
            onPress={answer(true)}
          />
        </>
      }
    >
      {asked.message !== undefined && <Text>{asked.message}</Text>}
    </Sheet>
  );
}
