import { newOrganisationSchema } from '@hqms/domain/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Stack, TextField, useAttempt, useForm } from '../../components';
import { deviceTimeZone } from '../../device/region';
import { useSession } from '../../services/core';
import { space } from '../../theme';
import { TimeZoneField } from '../people/TimeZoneField';
import { AuthCard } from './AuthCard';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { setUp, signOut } = useSession();
  const attempt = useAttempt();
  const form = useForm({
    schema: newOrganisationSchema,
    initialValues: { name: '', timeZone: deviceTimeZone() },
    onSubmit: setUp,
  });
  return (
    <AuthCard title={t('people.setup.title')} hint={t('people.setup.hint')}>
      <TextField label={t('people.organisation.name')} autoComplete="organization" {...form.field('name')} />
      <TimeZoneField {...form.field('timeZone')} />
      {form.error !== undefined && <Notice tone="bad" message={form.error} />}
      <Stack gap={space.xs}>
        <Button label={t('people.setup.submit')} busy={form.submitting} onPress={() => void form.submit()} />
        <Button label={t('people.settings.signOut')} variant="quiet" onPress={() => attempt(signOut)} />
      </Stack>
    </AuthCard>
  );
}
