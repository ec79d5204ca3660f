import { LIMITS } from '@hqms/domain/records';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, Notice, PasswordField, Stack, Text, TextField, useAttempt } from '../../components';
import { homeServer } from '../../device/homeServer';
import { useSession } from '../../services/core';
import { space } from '../../theme';
import { AuthCard } from './AuthCard';
import { useSignInForm } from './useSignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { expired, server, setServer } = useSession();
  const attempt = useAttempt();
  const { form, isSetup } = useSignInForm();
  const password = useRef<TextInput>(null);
  const { hasCode } = form.values;
  const submit = (): void => void form.submit();
  const failure = Object.keys(form.problems).length === 0 ? form.error : undefined;

  return (
    <AuthCard
      title={t('people.signIn.title')}
      hint={t(hasCode ? 'people.signIn.codeHint' : 'people.signIn.hint')}
    >
      {expired && <Notice message={t('people.signIn.expired')} />}
      {hasCode && (
        <TextField
          label={t('people.signIn.code')}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('code')}
        />
      )}
      {hasCode && isSetup && (
        <TextField label={t('people.signIn.name')} autoComplete="name" {...form.field('displayName')} />
      )}
      <TextField
        label={t('people.signIn.identity')}
        autoComplete="username"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmit={() => password.current?.focus()}
        {...form.field('identity')}
      />
      <PasswordField
        ref={password}
        label={t(hasCode ? 'people.signIn.newPassword' : 'people.signIn.password')}
        hint={hasCode ? t('people.signIn.passwordHint', { min: LIMITS.passwordMin }) : undefined}
        autoComplete={hasCode ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmit={submit}
        {...form.field('password')}
      />
      {failure !== undefined && <Notice tone="bad" message={failure} />}
      <Stack gap={space.xs}>
        <Button
          label={t(failure === undefined ? 'people.signIn.title' : 'common.retry')}
          busy={form.submitting}
          onPress={submit}
        />
        <Button
          label={t(hasCode ? 'people.signIn.havePassword' : 'people.signIn.haveCode')}
          variant="quiet"
          onPress={() => form.set({ hasCode: !hasCode })}
        />
        {failure !== undefined && !hasCode && (
          <Text variant="caption" centred>
            {t('people.signIn.forgotten')}
          </Text>
        )}
        {homeServer() === null && (
          <>
            <Text variant="caption" centred>
              {server}
            </Text>
            <Button
              label={t('people.server.change')}
              variant="quiet"
              compact
              onPress={() => attempt(() => setServer(null))}
            />
          </>
        )}
      </Stack>
    </AuthCard>
  );
}
