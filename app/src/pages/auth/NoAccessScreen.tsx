import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useAttempt } from '../../components';
import { useErrorText, useSession } from '../../services/core';
import { AuthCard } from './AuthCard';

export function NoAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const { me, reload, signOut } = useSession();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const [outcome, setOutcome] = useState<string | null>(null);

  // With access restored, this screen is gone before the message shows.
  const retry = (): void =>
    void reload()
      .then(() => t('people.noAccess.still'), errorText)
      .then(setOutcome);

  return (
    <AuthCard title={t('people.noAccess.title')} hint={t('people.noAccess.hint', { identity: me?.identity })}>
      {outcome !== null && <Notice tone="bad" message={outcome} />}
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
      <Button label={t('people.settings.signOut')} variant="secondary" onPress={() => attempt(signOut)} />
    </AuthCard>
  );
}
