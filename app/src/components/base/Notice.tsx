import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

/** A message in the flow of a page. A bad one is read out when it appears. */
export function Notice({ message, title, tone = 'warning', icon, children }: NoticeProps): ReactElement {
  const isBad = tone === 'bad';
  return (
    <View
      role={isBad ? 'alert' : undefined}
      aria-live={isBad ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      <Icon name={icon ?? (isBad ? 'warning' : 'info')} tone={tone} filled />
      <Stack fill gap={space.xs}>
        {title !== undefined && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {children ? (
          <Inline wrap style={styles.actions}>
            {children}
          </Inline>
        ) : null}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, borderRadius: radius.field, padding: space.gap },
  actions: { marginTop: space.xs },
});
