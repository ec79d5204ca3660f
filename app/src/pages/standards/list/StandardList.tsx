import { matchesSearch } from '@hqms/domain/records';
import { mayManageStandards, standardListing } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListDetail, RecordCard, RecordList, RecordMark } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor } from '../../../services/core';
import { useStandards } from '../../../services/standards';
import { StandardPanel } from '../standard/StandardPanel';
import { useSelection } from './useSelection';

export function StandardList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayManage = mayManageStandards(useActor());
  const all = useStandards();
  const items = all.items.filter((standard) => matchesSearch(standardListing.searchable(standard), query));
  const { selected, open } = useSelection(items, 'Standard');

  const list = (
    <RecordList
      list={{ ...all, items }}
      isFiltered={query !== ''}
      empty={{
        icon: 'standard',
        title: t('standards.list.noStandards'),
        hint: t(mayManage ? 'standards.list.noStandardsHint' : 'standards.list.askAdmin'),
        children: mayManage && (
          <Button
            label={t('standards.list.importStandard')}
            icon="upload"
            onPress={() => navigation.navigate('Import', { kind: 'standard' })}
          />
        ),
      }}
      renderItem={({ id, code, title, clauses }) => (
        <RecordCard
          icon="standard"
          tone="accent"
          title={title}
          caption={`${code} · ${t('standards.clauses.count', { count: clauses.length })}`}
          trailing={<RecordMark id={id} />}
          selected={id === selected?.id}
          onPress={() => open(id)}
        />
      )}
    />
  );
  return selected ? (
    <ListDetail list={list} detail={<StandardPanel key={selected.id} standard={selected} titled />} />
  ) : (
    list
  );
}
