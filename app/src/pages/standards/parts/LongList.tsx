import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, useBottomClearance } from '../../../components';
import { space } from '../../../theme';

interface LongListProps<T> {
  rows: readonly T[];
  keyOf: (row: T) => string;
  /** Keep it the same function between draws, so that typing in the header redraws no rows. */
  renderRow: (info: { item: T; index: number }) => ReactElement;
  header: ReactNode;
  empty?: ReactElement;
}

const STAY_PUT = { disabled: true };

/** Thousands of clauses or questions under a header that scrolls with them. */
export function LongList<T>({ rows, keyOf, renderRow, header, empty }: LongListProps<T>): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
