import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card, EmptyState, ReadFallback, Rows, Text } from '../../../components';
import { useWorkCount } from './useWorkCount';
import { useWorkLists } from './useWorkLists';

interface MyWorkProps {
  style?: StyleProp<ViewStyle>;
}

export function MyWork({ style }: MyWorkProps): ReactElement {
  const { t } = useTranslation();
  const count = useWorkCount();
  const lists = useWorkLists();
  const rows = lists.flatMap((list) => list.rows);
  const reads = lists.map((list) => list.read);
  // Rows that arrived one list at a time would move under a finger.
  const isLoading = reads.some((read) => read.loading);
  const error = reads.find((read) => read.error)?.error ?? null;
  const refetch = (): Promise<unknown> =>
    Promise.all(reads.filter((read) => read.error).map((read) => read.refetch()));

  return (
    <Card
      title={t('dashboard.work.title')}
      trailing={count > 0 && <Text variant="small">{t('dashboard.work.waiting', { count })}</Text>}
      style={style}
    >
      {!isLoading && rows.length > 0 && <Rows>{rows}</Rows>}
      {isLoading || error ? (
        <ReadFallback read={{ error, refetch }} />
      ) : (
        rows.length === 0 && (
          <EmptyState
            icon="tick"
            tone="good"
            title={t('dashboard.work.none')}
            hint={t('dashboard.work.noneHint')}
          />
        )
      )}
    </Card>
  );
}
