import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../theme';
import { Text } from './Text';

interface FactProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** One labelled value of a record. */
export function Fact({ label, value, tone }: FactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant="caption">{label}</Text>
      <Text variant="strong" tone={tone} selectable>
        {value}
      </Text>
    </View>
  );
}

/** Lays facts out in as many columns as fit. */
export function Facts({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', width: 150, gap: 2 },
});
