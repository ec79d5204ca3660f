import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../theme';
import type { IconName } from '../base/Icon';
import { IconWell } from '../base/IconWell';
import { Inline } from '../base/Stack';
import { Text } from '../base/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone = 'accent', children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconWell icon={icon} tone={tone} size={56} />
      <Text variant="heading" role="heading" aria-level={2} centred>
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="neutral" centred style={styles.hint}>
          {hint}
        </Text>
      )}
      {children ? (
        <Inline wrap style={styles.actions}>
          {children}
        </Inline>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.card, paddingVertical: 36 },
  hint: { maxWidth: 380 },
  actions: { justifyContent: 'center', marginTop: space.sm },
});
