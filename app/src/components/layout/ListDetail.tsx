import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useLayout } from '../../theme';

interface ListDetailProps {
  list: ReactNode;
  /** Usually a `ScrollPane`. It is drawn only when `useLayout().isWide`; otherwise a row opens a screen. */
  detail: ReactNode;
}

export function ListDetail({ list, detail }: ListDetailProps): ReactElement {
  const { isWide, width } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? { width: Math.min(size.listColumn, width * 0.36) } : styles.rest}>{list}</View>
      {isWide && <View style={styles.rest}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.card },
  rest: { flex: 1, minWidth: 0 },
});
