import type { AuditFilter } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { useCallback, useState, type ReactElement } from 'react';
import { ListDetail, RecordList, Stack, type EmptyStateProps } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useAudits } from '../../../services/audits';
import { useLayout } from '../../../theme';
import { AuditCard } from '../AuditCard';
import { AuditPanel } from '../detail/AuditPanel';

interface AuditBrowserProps {
  filter: AuditFilter;
  q?: string;
  isFiltered?: boolean;
  empty: EmptyStateProps;
}

/** A list of audits, with the chosen one beside it where there is room. */
export function AuditBrowser({ filter, q, isFiltered, empty }: AuditBrowserProps): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const audits = useAudits(filter, { q });
  const [chosenId, setChosenId] = useState<Id>();
  const shownId = isWide ? (chosenId ?? audits.items[0]?.id) : undefined;
  const open = useCallback(
    (id: Id) => (isWide ? setChosenId(id) : navigation.navigate('Audit', { id })),
    [isWide, navigation],
  );

  // Touching the detail chooses its audit, so that it stays in view when a change takes it off the list.
  function keepShown(): boolean {
    setChosenId(shownId);
    return false;
  }

  const list = (
    <RecordList
      list={audits}
      empty={empty}
      isFiltered={isFiltered}
      renderItem={(audit) => <AuditCard audit={audit} selected={audit.id === shownId} onPress={open} />}
    />
  );
  if (!shownId) return list;
  return (
    <ListDetail
      list={list}
      detail={
        <Stack fill onStartShouldSetResponderCapture={keepShown}>
          <AuditPanel auditId={shownId} />
        </Stack>
      }
    />
  );
}
