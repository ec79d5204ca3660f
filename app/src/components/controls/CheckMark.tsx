import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Icon } from '../base/Icon';

interface CheckMarkProps {
  checked: boolean;
  /** For one choice among several. */
  round?: boolean;
}

/** The look of a checkbox or radio button. The row round it takes the tap and carries the state. */
export function CheckMark({ checked, round }: CheckMarkProps): ReactElement {
  if (checked) return <Icon name={round ? 'tick' : 'tickBox'} size={24} tone="accent" filled />;
  return <View style={[styles.empty, round && styles.round]} />;
}

const styles = StyleSheet.create({
  empty: { width: 20, height: 20, margin: 2, borderRadius: 6, borderWidth: 1.5, borderColor: colors.muted },
  round: { borderRadius: radius.round },
});
