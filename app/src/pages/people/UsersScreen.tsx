import type { User } from '@hqms/domain/people';
import { matchesSearch, type Role } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, RecordCard, RecordList, Screen, SearchField, StatusTabs, Toolbar } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useActor, useAll, useDepartments } from '../../services/core';
import { userResource } from '../../services/people';
import type { Tone } from '../../theme';

const ROLE_TONES: Record<Role, Tone> = {
  admin: 'accent',
  qualityOfficer: 'progress',
  manager: 'good',
  staff: 'neutral',
  engineer: 'warning',
};

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useActor();
  const departments = useDepartments();
  const all = useAll(userResource, {});
  const [active, setActive] = useState(true);
  const [query, setQuery] = useState('');

  const roleOf = (user: User): string => t(`common.roles.${user.role}`);
  const captionOf = (user: User): string =>
    [user.identitySubject, ...user.departmentIds.map(departments.nameOf)].join(' · ');
  const found = query
    ? all.items.filter((user) => matchesSearch([user.displayName, roleOf(user), captionOf(user)], query))
    : all.items;
  const those = (isActive: boolean): User[] => found.filter((user) => user.active === isActive);
  const tabs = [
    { value: true, label: t('people.users.active'), count: those(true).length },
    { value: false, label: t('people.users.deactivated'), count: those(false).length },
  ];

  return (
    <Screen
      narrow
      scroll={false}
      title={t('people.users.title')}
      mainAction={{
        label: t('people.users.invite'),
        icon: 'add',
        onPress: () => navigation.navigate('InviteUser'),
      }}
      toolbar={
        <Toolbar
          tabs={<StatusTabs options={tabs} value={active} onChange={setActive} />}
          search={<SearchField onSearch={setQuery} />}
        />
      }
    >
      <RecordList
        list={{ ...all, items: those(active) }}
        isFiltered={query !== ''}
        empty={{
          icon: 'people',
          title: t('people.users.noneDeactivated'),
          hint: t('people.users.noneDeactivatedHint'),
        }}
        renderItem={(user) => (
          <RecordCard
            leading={<Avatar name={user.displayName} />}
            title={user.id === userId ? t('people.users.you', { name: user.displayName }) : user.displayName}
            caption={captionOf(user)}
            status={{ label: roleOf(user), tone: user.active ? ROLE_TONES[user.role] : 'neutral' }}
            onPress={() => navigation.navigate('User', { id: user.id })}
          />
        )}
      />
    </Screen>
  );
}
