import { mayRunAudits } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type EmptyStateProps } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor } from '../../../services/core';
import { AuditBrowser } from './AuditBrowser';
import { AuditFilters } from './AuditFilters';
import { filterOf, type AuditSearch, type AuditTab } from './search';

interface AuditFinderProps {
  search: AuditSearch;
  onChange: (search: AuditSearch) => void;
}

function useEmptyState(tab: AuditTab): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayPlan = mayRunAudits(useActor());
  const state: EmptyStateProps = { icon: 'audit', title: t(`audits.empty.${tab}`) };
  if (tab !== 'open' && tab !== 'planned') return { ...state, hint: t('audits.empty.otherHint') };
  if (!mayPlan) return { ...state, hint: t('audits.empty.readerHint') };
  return {
    ...state,
    hint: t('audits.empty.plannerHint'),
    children: (
      <Button
        label={t('planning.planProgramme')}
        icon="repeat"
        variant="secondary"
        onPress={() => navigation.navigate('PlanProgramme')}
      />
    ),
  };
}

/** The tab's own list, with its status tabs, filters and search. */
export function AuditFinder({ search, onChange }: AuditFinderProps): ReactElement {
  return (
    <>
      <AuditFilters search={search} onChange={onChange} />
      <AuditBrowser
        key={JSON.stringify(search)}
        filter={filterOf(search)}
        q={search.q}
        isFiltered={search.q !== '' || Object.values(search.narrowing).some(Boolean)}
        empty={useEmptyState(search.tab)}
      />
    </>
  );
}
