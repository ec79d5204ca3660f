import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the space that its neighbours leave. */
  fill?: boolean;
}

/** Children one under another. */
export function Stack({ gap = space.gap, fill, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
}

/** Children side by side. */
export function Inline({ gap = space.sm, fill, wrap, spread, style, ...props }: InlineProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.inline,
        { gap },
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
