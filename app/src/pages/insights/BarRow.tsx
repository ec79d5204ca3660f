import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Pressable, ProgressBar, Stack, Text } from '../../components';
import { size, space, type Tone } from '../../theme';

interface BarRowProps {
  title: string;
  caption: string;
  figure: string;
  /** From 0 to 1. */
  value: number;
  tone: Tone;
  onPress: () => void;
}

/** A figure with its bar, which opens the records behind it. */
export function BarRow({ title, caption, figure, value, tone, onPress }: BarRowProps): ReactElement {
  return (
    <Pressable onPress={onPress} style={styles.row}>
      <Stack fill gap={space.sm}>
        <Inline gap={space.gap}>
          <Stack fill gap={0}>
            <Text variant="strong" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption">{caption}</Text>
          </Stack>
          <Text variant="strong">{figure}</Text>
        </Inline>
        <ProgressBar value={value} tone={tone} />
      </Stack>
      <Icon name="forward" size={16} tone="neutral" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch,
    paddingVertical: space.xs,
  },
});
