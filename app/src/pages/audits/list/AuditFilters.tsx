import { mayRunAudits } from '@hqms/domain/audits';
import { oversees } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  DepartmentChip,
  IconButton,
  Inline,
  SearchField,
  StatusTabs,
  Toolbar,
  type Option,
} from '../../../components';
import { useAuditCount } from '../../../services/audits';
import { useActor } from '../../../services/core';
import { useLayout } from '../../../theme';
import { DatesChip } from './DatesChip';
import { filterOf, type AuditSearch, type AuditTab } from './search';

interface AuditFiltersProps {
  search: AuditSearch;
  onChange: (search: AuditSearch) => void;
}

function useTab(search: AuditSearch, tab: AuditTab): Option<AuditTab> & { count?: number } {
  const { t } = useTranslation();
  const count = useAuditCount(filterOf({ ...search, tab }), { q: search.q });
  // The last count stays until the next is known, so that the tabs do not move under a finger.
  const [lastCount, setLastCount] = useState(count);
  if (count !== undefined && count !== lastCount) setLastCount(count);
  return { value: tab, label: t(`audits.tabs.${tab}`), count: count ?? lastCount };
}

export function AuditFilters({ search, onChange }: AuditFiltersProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const { isPhone } = useLayout();
  const { departmentId, leadAuditorId, late, from, to } = search.narrowing;
  const [wantsMore, setWantsMore] = useState(false);
  // A filter that is on is never out of sight.
  const usesMore = [leadAuditorId, late, from, to, isPhone && departmentId].some(Boolean);
  const showsMore = wantsMore || usesMore;
  const tabs = [
    useTab(search, 'open'),
    useTab(search, 'planned'),
    useTab(search, 'inProgress'),
    useTab(search, 'completed'),
    useTab(search, 'closed'),
    useTab(search, 'cancelled'),
  ];

  const narrow = (changes: AuditSearch['narrowing'], tab = search.tab): void =>
    onChange({ ...search, tab, narrowing: { ...search.narrowing, ...changes } });
  const clear = (): void => onChange({ ...search, narrowing: {} });

  const department = (
    <DepartmentChip
      value={departmentId}
      only={({ id }) => oversees(actor, id)}
      onChange={(id) => narrow({ departmentId: id })}
    />
  );
  return (
    <>
      <Toolbar
        tabs={
          <StatusTabs options={tabs} value={search.tab} onChange={(tab) => onChange({ ...search, tab })} />
        }
        search={<SearchField initialQuery={search.q} onSearch={(q) => onChange({ ...search, q })} />}
      >
        {!isPhone && department}
        <IconButton
          icon="filter"
          label={t('audits.filters.more')}
          variant={showsMore ? 'primary' : 'secondary'}
          expanded={showsMore}
          onPress={() => setWantsMore(!showsMore)}
        />
      </Toolbar>
      {showsMore && (
        <Inline wrap>
          {isPhone && department}
          {mayRunAudits(actor) && (
            <Chip
              icon="person"
              label={t('audits.filters.mine')}
              selected={leadAuditorId !== undefined}
              onPress={() => narrow({ leadAuditorId: leadAuditorId ? undefined : actor.userId })}
            />
          )}
          <Chip
            icon="clock"
            label={t('audits.late')}
            selected={late === true}
            onPress={() => (late ? narrow({ late: undefined }) : narrow({ late: true }, 'planned'))}
          />
          <DatesChip value={{ from, to }} onChange={narrow} />
          {usesMore && <Chip icon="close" label={t('common.clear')} onPress={clear} />}
        </Inline>
      )}
    </>
  );
}
