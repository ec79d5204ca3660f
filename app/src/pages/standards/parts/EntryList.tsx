import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SearchField, type EmptyStateProps } from '../../../components';
import { entriesMatching, type Entry } from './entries';
import { EntryRow } from './EntryRow';
import { LongList } from './LongList';

interface EntryListProps {
  entries: Entry[];
  header: ReactNode;
  empty: EmptyStateProps;
  searchLabel: string;
  /** Keep these two the same functions between draws. */
  onOpen?: (entry: Entry) => void;
  renderControls?: (entry: Entry) => ReactNode;
}

const SEARCHED_FROM = 12;
const keyOf = ({ id }: Entry): string => id;

/** Clauses or questions in order, under their sections. A long list can be searched. */
export function EntryList({
  entries,
  header,
  empty,
  searchLabel,
  onOpen,
  renderControls,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const shown = useMemo(() => entriesMatching(entries, query), [entries, query]);

  const renderRow = useCallback(
    ({ item, index }: { item: Entry; index: number }) => {
      const beginsSection = item.section !== (shown[index - 1]?.section ?? null);
      const heading = beginsSection ? (item.section ?? t('standards.noSection')) : null;
      return (
        <EntryRow entry={item} heading={heading} onPress={onOpen && (() => onOpen(item))}>
          {renderControls?.(item)}
        </EntryRow>
      );
    },
    [shown, onOpen, renderControls, t],
  );

  return (
    <LongList
      rows={shown}
      keyOf={keyOf}
      renderRow={renderRow}
      header={
        <>
          {header}
          {(entries.length >= SEARCHED_FROM || query !== '') && (
            <SearchField label={searchLabel} onSearch={setQuery} />
          )}
        </>
      }
      empty={
        entries.length === 0 ? (
          <EmptyState {...empty} />
        ) : (
          <EmptyState icon="search" tone="neutral" title={t('common.states.noMatches')} />
        )
      }
    />
  );
}
