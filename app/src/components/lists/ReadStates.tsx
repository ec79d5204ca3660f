import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Failure, isRefusal, useErrorText, type Read, type ReadState } from '../../services/core';
import { colors, radius, space } from '../../theme';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

/** The outline of the cards that are on their way. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.card}>
          <View style={styles.well} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.long]} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function AccessDenied(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      tone="bad"
      title={t('common.states.denied')}
      hint={t('common.states.deniedHint')}
    />
  );
}

/** What stands in for a read that has nothing to show: loading, offline, denied, missing or failed. */
export function ReadFallback({ read }: { read: Pick<ReadState, 'error' | 'refetch'> }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { error } = read;
  if (!error) return <Skeleton />;

  const retry = <Button label={t('common.retry')} icon="refresh" onPress={() => void read.refetch()} />;
  if (error instanceof Failure && error.code === 'notOnDevice') {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={t('common.states.offline')}
        hint={t('common.states.offlineHint')}
      >
        {retry}
      </EmptyState>
    );
  }
  if (isRefusal(error, 'forbidden')) return <AccessDenied />;
  if (isRefusal(error, 'notFound')) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('common.states.missing')}
        hint={t('common.states.missingHint')}
      />
    );
  }
  return (
    <EmptyState icon="warning" tone="bad" title={t('common.states.failed')} hint={errorText(error)}>
      {retry}
    </EmptyState>
  );
}

interface LoadedProps<T> {
  read: Read<T>;
  children: (data: T) => ReactNode;
}

/** Draws a read's data, or the state that stands in for it. */
export function Loaded<T>({ read, children }: LoadedProps<T>): ReactNode {
  return read.data === undefined ? <ReadFallback read={read} /> : children(read.data);
}

const styles = StyleSheet.create({
  list: { gap: space.gap },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  well: { width: 40, height: 40, borderRadius: radius.well, backgroundColor: colors.field },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: radius.round, backgroundColor: colors.field },
  long: { width: '62%' },
  short: { width: '38%' },
});
