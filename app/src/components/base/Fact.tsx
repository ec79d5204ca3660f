import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useLayout, type Tone } from '../../theme';
import { Text } from './Text';

interface FactProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** One labelled value of a record. */
export function Fact({ label, value, tone }: FactProps): ReactElement {
  const { isPhone } = useLayout();
  return (
    <View style={[styles.fact, isPhone && styles.half]}>
      <Text variant="caption">{label}</Text>
      <Text variant="strong" tone={tone} selectable>
        {value}
      </Text>
    </View>
  );
}

/** Lays facts out in three columns, or two on a phone. */
export function Facts({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.gap, marginRight: -space.gap },
  fact: { width: '33.3%', gap: 2, paddingRight: space.gap },
  half: { width: '50%' },
});
