import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { RowText } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status: always a word as well as a colour. In a column, put it in an `Inline` so that it does not stretch. */
export function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].wash }, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <RowText variant="small" tone={tone} style={styles.label}>
        {label}
      </RowText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.round,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
});
