import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { tones, typography, type TextVariant, type Tone } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  color?: string;
  centred?: boolean;
}

/** Reads no theme context, because a checklist mounts hundreds of these. */
export function Text({ variant = 'body', tone, color, centred, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      {...props}
      style={[
        variants[variant],
        tone && toned[tone],
        centred && styles.centred,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

/** The small capitals over a group of rows or fields. */
export function SectionLabel(props: TextProps): ReactElement {
  return <Text variant="section" role="heading" aria-level={2} {...props} />;
}

const variants = StyleSheet.create(typography);
const toned = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, { text }]) => [tone, { color: text }])),
);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
