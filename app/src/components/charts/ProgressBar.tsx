import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  /** For a screen reader. Leave it out when text beside the bar says the same. */
  label?: string;
}

export const clampShare = (value: number): number => Math.min(1, Math.max(0, value || 0));

/** Not Paper's, which measures and animates itself in every row that a list reuses. */
export function ProgressBar({ value, tone = 'accent', label }: ProgressBarProps): ReactElement {
  const percent = clampShare(value) * 100;
  return (
    <View
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: radius.round },
});
