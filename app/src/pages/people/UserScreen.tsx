import { userEditSchema, type User } from '@hqms/domain/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, LoadedScreen, Notice, TextField, toast, useForm } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import { useRecord } from '../../services/core';
import { usePeopleWrites, userResource } from '../../services/people';
import { HandOver } from '../planning/handover/HandOver';
import { AccessCard } from './AccessCard';
import { RoleCard } from './RoleCard';
import { useConnectionReason } from './useConnectionReason';

const changesSchema = userEditSchema.omit(['version']);

function UserForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = usePeopleWrites();
  const [opened] = useState(user);
  const form = useForm({
    schema: changesSchema,
    initialValues: {
      displayName: opened.displayName,
      role: opened.role,
      departmentIds: opened.departmentIds,
    },
    async onSubmit(input) {
      await writes.editUser(opened, input);
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={user.displayName}
      subtitle={user.identitySubject}
      disabledReason={useConnectionReason()}
    >
      {!user.active && (
        <Notice icon="lock" message={t('people.users.wasDeactivated', { name: user.displayName })} />
      )}
      {!user.active && <HandOver userId={user.id} />}
      <Card>
        <TextField
          label={t('people.users.name')}
          autoCapitalize="words"
          autoComplete="off"
          {...form.field('displayName')}
        />
      </Card>
      <RoleCard role={form.field('role')} departmentIds={form.field('departmentIds')} />
      <AccessCard user={user} />
    </FormScreen>
  );
}

export function UserScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useRecord(userResource, useParams<'User'>().id);
  return (
    <LoadedScreen read={read} title={t('people.users.title')}>
      {(user) => <UserForm user={user} />}
    </LoadedScreen>
  );
}
