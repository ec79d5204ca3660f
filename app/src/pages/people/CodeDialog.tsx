import type { InvitedUser } from '@hqms/domain/people';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Notice, Text } from '../../components';
import { colors, radius, space } from '../../theme';

interface CodeDialogProps {
  user: InvitedUser;
  onClose: () => void;
}

export function CodeDialog({ user, onClose }: CodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setCopied] = useState(false);
  const { inviteCode, displayName: name, identitySubject: identity } = user;
  return (
    <Dialog
      title={t('people.code.title', { name })}
      onClose={onClose}
      actions={
        <>
          {inviteCode !== undefined && (
            <Button
              label={t(isCopied ? 'people.code.copied' : 'people.code.copy')}
              icon={isCopied ? 'tick' : 'copy'}
              variant="secondary"
              onPress={() => void setStringAsync(inviteCode).then(setCopied)}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {inviteCode === undefined ? (
        <Notice message={t('people.code.lost')} />
      ) : (
        <>
          <Text variant="heading" centred selectable testID="one-time-code" style={styles.code}>
            {inviteCode}
          </Text>
          <Text>{t('people.code.message', { identity })}</Text>
          <Text variant="caption">{t('people.code.once')}</Text>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: {
    overflow: 'hidden',
    padding: space.card,
    borderRadius: radius.field,
    letterSpacing: 1.5,
    color: colors.accentText,
    backgroundColor: colors.accentWash,
  },
});
