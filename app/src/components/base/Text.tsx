import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { tones, typography, type TextVariant, type Tone } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  color?: string;
  centred?: boolean;
}

const styled = ({ variant = 'body', tone, color, centred, style, ...props }: TextProps): NativeTextProps => ({
  ...props,
  style: [
    variants[variant],
    tone && toned[tone],
    centred && styles.centred,
    color !== undefined && { color },
    style,
  ],
});

export function Text({ children, ...props }: TextProps): ReactElement {
  return <PaperText {...styled(props)}>{children}</PaperText>;
}

/** `Text` without Paper's hooks and theme, for what a list or checklist draws by the hundred. */
export function RowText(props: TextProps): ReactElement {
  return <NativeText {...styled(props)} />;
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
