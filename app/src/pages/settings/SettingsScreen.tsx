import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  confirm,
  Fact,
  Facts,
  Row,
  Rows,
  Screen,
  useAttempt,
  useFormat,
} from '../../components';
import { clearAddressBar } from '../../device/browserPage';
import { useAppNavigation } from '../../navigation';
import {
  useActor,
  useData,
  useDepartments,
  useOrganisation,
  useSession,
  useSyncStatus,
} from '../../services/core';
import { LanguageChoice } from './LanguageChoice';

function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { me, server } = useSession();
  const { role, departmentIds } = useActor();
  const departments = departmentIds.map(useDepartments().nameOf).join(', ');
  const name = me?.displayName ?? '';
  return (
    <Card title={t('people.settings.profile')}>
      <Rows>
        <Row leading={<Avatar name={name} size={48} />} title={name} caption={me?.identity} />
      </Rows>
      <Facts>
        <Fact label={t('people.users.role')} value={t(`common.roles.${role}`)} />
        <Fact label={t('people.users.departments')} value={departments || t('common.none')} />
        <Fact label={t('people.organisation.title')} value={useOrganisation().name} />
        <Fact label={t('people.settings.server')} value={server?.replace(/^https?:\/\//, '') ?? ''} />
      </Facts>
    </Card>
  );
}

function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { syncNow } = useData();
  const { pending, lastSyncAt } = useSyncStatus();
  return (
    <Card title={t('people.settings.sync')}>
      <Rows>
        <Row
          icon={pending > 0 ? 'sync' : 'tick'}
          tone={pending > 0 ? 'warning' : 'good'}
          title={t('people.settings.pending')}
          caption={
            pending > 0 ? t('people.settings.pendingCount', { count: pending }) : t('people.settings.allSent')
          }
          onPress={() => navigation.navigate('PendingChanges')}
        />
        <Row
          icon="clock"
          tone="neutral"
          title={t('people.settings.lastSync')}
          caption={lastSyncAt ? format.instant(lastSyncAt) : t('people.settings.never')}
          trailing={
            <Button label={t('people.settings.syncNow')} variant="secondary" compact onPress={syncNow} />
          }
        />
      </Rows>
    </Card>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { pending } = useSyncStatus();
  const attempt = useAttempt();
  const label = t('people.settings.signOut');

  async function leave(): Promise<void> {
    const message =
      pending > 0 ? t('people.settings.unsent', { count: pending }) : t('people.settings.signOutMessage');
    if (!(await confirm({ title: t('people.settings.signOutTitle'), message, confirmLabel: label }))) return;
    await signOut();
    // Whoever signs in next starts on their own Dashboard.
    clearAddressBar();
  }
  return <Button label={label} icon="signOut" variant="secondary" onPress={() => attempt(leave)} />;
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('people.settings.title')}>
      <ProfileCard />
      <Card title={t('people.settings.language')}>
        <LanguageChoice />
      </Card>
      <SyncCard />
      <SignOutButton />
    </Screen>
  );
}
