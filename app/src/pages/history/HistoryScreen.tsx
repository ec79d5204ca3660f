import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RecordList, Screen, useFormat } from '../../components';
import { useParams } from '../../navigation';
import { useDepartments, usePeople } from '../../services/core';
import { useHistory } from '../../services/history';
import type { Wording } from './changes';
import { EntryCard } from './EntryCard';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { rootId } = useParams<'History'>();
  const history = useHistory(rootId);
  const wording: Wording = {
    t,
    format: useFormat(),
    personName: usePeople().nameOf,
    departmentName: useDepartments().nameOf,
  };
  const isOld = history.offline && history.items.length > 0;
  return (
    <Screen title={t('common.history')} subtitle={history.subject ?? undefined} narrow scroll={false}>
      <RecordList
        list={history}
        header={isOld ? <Notice tone="neutral" icon="offline" message={t('history.offline')} /> : undefined}
        empty={{ icon: 'clock', title: t('history.empty'), hint: t('history.emptyHint') }}
        renderItem={(entry) => (
          <EntryCard entry={entry} showsSubject={entry.entityId !== rootId} wording={wording} />
        )}
      />
    </Screen>
  );
}
