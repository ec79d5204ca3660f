import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card, EmptyState, ReadFallback, Rows, Text } from '../../../components';
import { useWorkCounts } from '../../../services/dashboard';
import { useWorkLists, waitingIn } from './useWorkLists';

interface MyWorkProps {
  style?: StyleProp<ViewStyle>;
}

export function MyWork({ style }: MyWorkProps): ReactElement {
  const { t } = useTranslation();
  const counts = useWorkCounts();
  const lists = useWorkLists({ withRows: true });
  const count = waitingIn(lists);
  // A document can wait both to be approved and to be acknowledged. One row opens it.
  const rows = [...new Map(lists.flatMap((list) => list.rows).map((row) => [row.key, row])).values()];
  // Offline, the device counts for itself.
  const reads = [...(counts.offline ? [] : [counts]), ...lists.map((list) => list.read)];
  // Rows that arrived one list at a time would move under a finger. New work later must not blank the card.
  const [isLoading, setLoading] = useState(true);
  if (isLoading && !reads.some((read) => read.loading)) setLoading(false);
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
        count + rows.length === 0 && (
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
