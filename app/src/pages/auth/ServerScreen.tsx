import { field } from '@hqms/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField, useForm } from '../../components';
import { useSession } from '../../services/core';
import { AuthCard } from './AuthCard';

const addressSchema = field.shape({ address: field.filledText().defined() });

/** An installed app asks once which server it belongs to. */
export function ServerScreen(): ReactElement {
  const { t } = useTranslation();
  const { setServer } = useSession();
  const form = useForm({
    schema: addressSchema,
    initialValues: { address: '' },
    onSubmit: ({ address }) => setServer(address),
  });
  const submit = (): void => void form.submit();
  return (
    <AuthCard title={t('people.server.title')} hint={t('people.server.hint')}>
      <TextField
        label={t('people.server.address')}
        placeholder="https://quality.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={submit}
        {...form.field('address')}
        error={form.errorAt('address') ?? form.error}
      />
      <Button label={t('people.server.connect')} busy={form.submitting} onPress={submit} />
    </AuthCard>
  );
}
