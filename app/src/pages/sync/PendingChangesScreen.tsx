import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/base/Notice';
import { Screen } from '../../components/layout/Screen';
import { RecordList } from '../../components/lists/RecordList';
import { useFormat } from '../../components/useFormat';
import { useData, useLink, usePendingChanges } from '../../services/core';
import { PendingChangeCard } from './PendingChangeCard';

export function PendingChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { syncNow } = useData();
  const { online, lastSyncAt } = useLink();
  const entries = usePendingChanges();
  // What needs the user comes first. The rest keep the order in which they will be sent.
  const items = useMemo(
    () => [...entries].sort((a, b) => Number(a.state === 'waiting') - Number(b.state === 'waiting')),
    [entries],
  );

  return (
    <Screen
      title={t('sync.pending.title')}
      subtitle={
        lastSyncAt
          ? t('sync.pending.lastSync', { when: format.instant(lastSyncAt) })
          : t('sync.pending.neverSynced')
      }
      mainAction={{ icon: 'refresh', label: t('sync.pending.syncNow'), onPress: syncNow }}
      scroll={false}
      narrow
    >
      <RecordList
        list={{
          items,
          loading: false,
          error: null,
          offline: !online,
          refetch: () => Promise.resolve(syncNow()),
        }}
        header={
          !online && items.length > 0 ? (
            <Notice icon="offline" message={t('sync.pending.offline')} />
          ) : undefined
        }
        renderItem={(entry) => <PendingChangeCard entry={entry} />}
        empty={{
          icon: 'tick',
          tone: 'good',
          title: t('sync.pending.empty'),
          hint: t('sync.pending.emptyHint'),
        }}
      />
    </Screen>
  );
}
