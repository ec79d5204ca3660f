import { ROLES, type Id, type Role } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckboxField, DepartmentsField, Stack, type FieldBinding } from '../../components';
import { space } from '../../theme';

interface RoleCardProps {
  role: FieldBinding<Role>;
  departmentIds: FieldBinding<Id[]>;
}

export function RoleCard({ role, departmentIds }: RoleCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('people.users.role')}>
      <Stack gap={space.xs} role="radiogroup" aria-label={t('people.users.role')}>
        {ROLES.map((each) => (
          <CheckboxField
            key={each}
            role="radio"
            label={t(`common.roles.${each}`)}
            hint={t(`people.roleHints.${each}`)}
            value={role.value === each}
            onChange={() => role.onChange(each)}
          />
        ))}
      </Stack>
      <DepartmentsField
        label={t('people.users.departments')}
        hint={role.value === 'manager' ? t('people.users.departmentsHint') : undefined}
        placeholder={t('common.none')}
        {...departmentIds}
      />
    </Card>
  );
}
