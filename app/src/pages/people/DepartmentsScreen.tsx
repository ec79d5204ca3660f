import type { Department } from '@hqms/domain/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RecordCard, RecordList, RecordMark, Screen } from '../../components';
import { sortByName } from '../../locales';
import { departmentResource, useAll, usePeople } from '../../services/core';
import { DepartmentDialog } from './DepartmentDialog';

export function DepartmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useAll(departmentResource, {});
  const people = usePeople().active;
  const [editing, setEditing] = useState<{ opened?: Department } | null>(null);
  const add = { label: t('people.departments.add'), icon: 'add', onPress: () => setEditing({}) } as const;
  const count = list.items.filter(({ active }) => active).length;

  return (
    <Screen
      narrow
      scroll={false}
      title={t('people.departments.title')}
      subtitle={count > 0 ? t('people.departments.active', { count }) : undefined}
      mainAction={list.items.length > 0 && add}
    >
      <RecordList
        list={{ ...list, items: sortByName(list.items, ({ name }) => name) }}
        empty={{
          icon: 'department',
          title: t('people.departments.empty'),
          hint: t('people.departments.emptyHint'),
          children: <Button {...add} />,
        }}
        renderItem={(department) => (
          <RecordCard
            icon="department"
            tone={department.active ? 'accent' : 'neutral'}
            title={department.name}
            caption={t('people.departments.people', {
              count: people.filter(({ departmentIds }) => departmentIds.includes(department.id)).length,
            })}
            status={department.active ? undefined : { label: t('people.users.inactive') }}
            trailing={<RecordMark id={department.id} />}
            onPress={() => setEditing({ opened: department })}
          />
        )}
      />
      {editing && <DepartmentDialog opened={editing.opened} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
