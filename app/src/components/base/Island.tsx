import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** Fills its parent, which must have a size of its own. A browser lays out a change within it, and nothing else. */
export function Island({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[StyleSheet.absoluteFill, styles.contained, style]} />;
}

const styles = StyleSheet.create({
  contained: Platform.select<object>({ web: { contain: 'layout size' }, default: {} }),
});
