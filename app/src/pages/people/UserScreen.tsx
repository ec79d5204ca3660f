import { userEditSchema, type User } from '@hqms/domain/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, LoadedScreen, Notice, TextField, toast, useForm } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import { useDepartments, useRecord } from '../../services/core';
import { usePeopleWrites, userResource } from '../../services/people';
import { HandOver } from '../planning/handover/HandOver';
import { AccessCard } from './AccessCard';
import { RoleCard } from './RoleCard';
import { useClash } from './useClash';
import { useConnectionReason } from './useConnectionReason';

const changesSchema = userEditSchema.omit(['version']);

function UserForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = usePeopleWrites();
  const [opened] = useState(user);
  const departments = useDepartments();
  const clash = useClash<Pick<User, 'displayName' | 'role' | 'departmentIds'>, User>(writes.editUser, {
    displayName: { label: t('people.users.name'), text: ({ displayName }) => displayName },
    role: { label: t('people.users.role'), text: ({ role }) => t(`common.roles.${role}`) },
    departmentIds: {
      label: t('people.users.departments'),
      text: ({ departmentIds }) => departmentIds.map(departments.nameOf).join(', '),
    },
  });
  const form = useForm({
    schema: changesSchema,
    initialValues: {
      displayName: opened.displayName,
      role: opened.role,
      departmentIds: opened.departmentIds,
    },
    async onSubmit(input) {
      await clash.save(opened, input);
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
      {clash.dialog}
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
