import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../../theme';
import { Pressable } from '../base/Pressable';
import { Inline } from '../base/Stack';
import { RowText } from '../base/Text';
import { ProgressBar } from '../charts/ProgressBar';
import { RowContent, type RowContentProps } from './Row';

interface RecordCardProps extends RowContentProps {
  onPress: () => void;
  /** Its detail is showing beside the list. */
  selected?: boolean;
  /** A bar from 0 to 1, under a line of words and a figure. */
  progress?: { value: number; label: string; figure?: string; tone?: Tone };
  children?: ReactNode;
}

/** A record in a list. `tone` colours its edge and its icon. */
export function RecordCard({
  onPress,
  selected,
  progress,
  children,
  ...content
}: RecordCardProps): ReactElement {
  const tone = content.tone ?? content.status?.tone ?? 'neutral';
  return (
    <Pressable aria-current={selected} onPress={onPress} style={styles.card}>
      <View style={[styles.edge, { backgroundColor: tones[tone].fill }]} />
      <Inline gap={space.gap}>
        <RowContent {...content} tone={tone} />
      </Inline>
      {progress && (
        <>
          <Inline spread>
            <RowText variant="caption" style={styles.progressLabel}>
              {progress.label}
            </RowText>
            <RowText variant="label" color={colors.text}>
              {progress.figure}
            </RowText>
          </Inline>
          <ProgressBar value={progress.value} tone={progress.tone ?? tone} />
        </>
      )}
      {children}
      {selected && <View style={styles.outline} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    overflow: 'hidden',
    padding: 14,
    paddingLeft: 18,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  progressLabel: { flexShrink: 1 },
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
