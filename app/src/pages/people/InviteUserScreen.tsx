import { newUserSchema, type InvitedUser } from '@hqms/domain/people';
import type { Id, Role } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FieldRow, FormScreen, TextField, useForm } from '../../components';
import { useAppNavigation } from '../../navigation';
import { usePeopleWrites } from '../../services/people';
import { CodeDialog } from './CodeDialog';
import { RoleCard } from './RoleCard';
import { useConnectionReason } from './useConnectionReason';

const BLANK = { displayName: '', identitySubject: '', role: 'staff' as Role, departmentIds: [] as Id[] };

export function InviteUserScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = usePeopleWrites();
  const [invited, setInvited] = useState<InvitedUser | null>(null);
  const form = useForm({
    schema: newUserSchema,
    initialValues: BLANK,
    onSubmit: async (input) => setInvited(await writes.invite(input)),
  });

  function finish(): void {
    setInvited(null);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('people.users.invite')}
      submitLabel={t('people.users.createCode')}
      disabledReason={useConnectionReason()}
    >
      <Card title={t('people.users.person')}>
        <FieldRow>
          <TextField
            label={t('people.users.name')}
            autoCapitalize="words"
            autoComplete="off"
            {...form.field('displayName')}
          />
          <TextField
            label={t('people.signIn.identity')}
            hint={t('people.users.identityHint')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            {...form.field('identitySubject')}
          />
        </FieldRow>
      </Card>
      <RoleCard role={form.field('role')} departmentIds={form.field('departmentIds')} />
      {invited && <CodeDialog user={invited} onClose={finish} />}
    </FormScreen>
  );
}
