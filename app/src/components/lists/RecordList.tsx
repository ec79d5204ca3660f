import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListRead, ReadState } from '../../services/core';
import { space } from '../../theme';
import { useBottomClearance } from '../layout/clearance';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ReadFallback, Skeleton } from './ReadStates';

interface RecordListProps<T> {
  /** From `useList` or `useAll`. */
  list: ReadState & { items: readonly T[] } & Partial<Pick<ListRead<T>, 'loadMore' | 'loadingMore'>>;
  /** Rows are reused as they scroll, so they must keep no state of their own. */
  renderItem: (item: T, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** True while a search or filter narrows the list, so that an empty one says "No matches". */
  isFiltered?: boolean;
  header?: ReactElement;
}

const keyOf = (item: { id: string }): string => item.id;
const Gap = (): ReactElement => <View style={styles.gap} />;
// A new first row belongs in view, not above it.
const STAY_AT_TOP = { disabled: true };

/** A long list with all its states. Put it in a `Screen` with `scroll={false}`. */
export function RecordList<T extends { id: string }>(props: RecordListProps<T>): ReactElement {
  const { list, renderItem, empty, isFiltered, header } = props;
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const [isRefreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void list.refetch().finally(() => setRefreshing(false));
  }

  function nothing(): ReactElement {
    if (list.loading || list.error) return <ReadFallback read={list} />;
    if (!isFiltered) return <EmptyState {...empty} />;
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('common.states.noMatches')}
        hint={t('common.states.noMatchesHint')}
      />
    );
  }

  return (
    <FlashList
      data={list.error ? [] : list.items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={nothing()}
      ListFooterComponent={
        list.loadingMore ? (
          <View style={styles.footer}>
            <Skeleton rows={1} />
          </View>
        ) : null
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      onRefresh={refresh}
      refreshing={isRefreshing}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: 10 },
  header: { paddingBottom: space.gap },
  footer: { paddingTop: 10 },
});
