import type { InvitedUser, User } from '@hqms/domain/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, confirm, Text, useAttempt } from '../../components';
import { useActor } from '../../services/core';
import { usePeopleWrites } from '../../services/people';
import { CodeDialog } from './CodeDialog';
import { DeactivateDialog } from './DeactivateDialog';
import { useConnectionReason } from './useConnectionReason';

export function AccessCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const writes = usePeopleWrites();
  const attempt = useAttempt();
  const [reset, setReset] = useState<InvitedUser | null>(null);
  const [isDeactivating, setDeactivating] = useState(false);
  const name = user.displayName;
  const offline = useConnectionReason();
  // Either would sign the administrator out in mid-step, before they saw their own code.
  const reason = useActor().userId === user.id ? t('people.users.notYourself') : offline;
  const guarded = { disabledReason: reason, hideReason: true };

  async function resetAccess(): Promise<void> {
    const question = {
      title: t('people.users.resetTitle', { name }),
      message: t('people.users.resetMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('people.users.reset'), destructive: true })) {
      setReset(await writes.resetAccess(user));
    }
  }
  const reactivate = (): void =>
    attempt(() => writes.editUser(user, { active: true }), t('people.users.wasReactivated', { name }));

  return (
    <Card title={t('people.users.access')}>
      {user.active ? (
        <ButtonRow>
          <Button
            label={t('people.users.reset')}
            icon="key"
            variant="secondary"
            {...guarded}
            onPress={() => attempt(resetAccess)}
          />
          <Button
            label={t('people.users.deactivate')}
            icon="lock"
            variant="danger"
            {...guarded}
            onPress={() => setDeactivating(true)}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            label={t('people.users.reactivate')}
            icon="undo"
            variant="secondary"
            {...guarded}
            onPress={reactivate}
          />
        </ButtonRow>
      )}
      {reason !== null && <Text variant="caption">{reason}</Text>}
      {reset && <CodeDialog user={reset} onClose={() => setReset(null)} />}
      {isDeactivating && <DeactivateDialog user={user} onClose={() => setDeactivating(false)} />}
    </Card>
  );
}
