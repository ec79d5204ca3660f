import { matchesSearch } from '@hqms/domain/records';
import { checklistListing, mayManageChecklists } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListDetail, RecordCard, RecordList, RecordMark } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor } from '../../../services/core';
import { useChecklists, useStandards } from '../../../services/standards';
import { ChecklistPanel } from '../checklist/ChecklistPanel';
import { useSelection } from './useSelection';

interface ChecklistListProps {
  query: string;
  archived: boolean;
}

export function ChecklistList({ query, archived }: ChecklistListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayManage = mayManageChecklists(useActor());
  const codes = new Map(useStandards().items.map(({ id, code }) => [id, code]));
  const all = useChecklists({ archived });
  const items = all.items.filter((checklist) => matchesSearch(checklistListing.searchable(checklist), query));
  const { selected, open } = useSelection(items, 'Checklist');

  const list = (
    <RecordList
      list={{ ...all, items }}
      isFiltered={query !== '' || archived}
      empty={{
        icon: 'checklist',
        title: t('standards.list.noChecklists'),
        hint: t(mayManage ? 'standards.list.noChecklistsHint' : 'standards.list.askOfficer'),
        children: mayManage && (
          <Button
            label={t('standards.list.importChecklist')}
            icon="upload"
            onPress={() => navigation.navigate('Import', { kind: 'checklist' })}
          />
        ),
      }}
      renderItem={({ id, title, standardId, questions }) => (
        <RecordCard
          icon={archived ? 'archive' : 'checklist'}
          tone={archived ? 'neutral' : 'accent'}
          title={title}
          caption={[codes.get(standardId), t('standards.questions.count', { count: questions.length })]
            .filter(Boolean)
            .join(' · ')}
          trailing={<RecordMark id={id} />}
          selected={id === selected?.id}
          onPress={() => open(id)}
        />
      )}
    />
  );
  return selected ? (
    <ListDetail list={list} detail={<ChecklistPanel key={selected.id} checklist={selected} titled />} />
  ) : (
    list
  );
}
