import type { AuditFilter } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useAuditCount } from '../../../services/audits';
import { useDepartments, usePeople } from '../../../services/core';
import { useChecklist, useStandard } from '../../../services/standards';
import { AuditBrowser } from './AuditBrowser';
import { usePeriodText } from './usePeriodText';

function useFilterText(filter: AuditFilter): string {
  const { t } = useTranslation();
  const periodText = usePeriodText();
  const lead = usePeople().nameOf(filter.leadAuditorId);
  const completed = periodText({ from: filter.completedFrom, to: filter.completedTo });
  const parts = [
    filter.open && t('audits.tabs.open'),
    filter.status && t(`audits.tabs.${filter.status}`),
    filter.late && t('audits.late'),
    filter.readyToClose && t('audits.filters.readyToClose'),
    useDepartments().nameOf(filter.departmentId),
    useStandard(filter.standardId).data?.code,
    useChecklist(filter.checklistId).data?.title,
    lead && t('audits.filters.ledBy', { name: lead }),
    periodText(filter),
    completed && t('audits.filters.completed', { period: completed }),
  ];
  return parts.filter(Boolean).join(' · ') || t('common.all');
}

/** The audits behind a figure. It offers no filter of its own, so its length always equals that figure. */
export function AuditListScreen(): ReactElement {
  const { t } = useTranslation();
  // A typed link may carry no params at all.
  const filter = useParams<'AuditList'>()?.filter ?? {};
  const count = useAuditCount(filter);
  return (
    <Screen
      title={count === undefined ? t('audits.title') : t('audits.total', { count })}
      subtitle={useFilterText(filter)}
      scroll={false}
    >
      <AuditBrowser
        key={JSON.stringify(filter)}
        filter={filter}
        empty={{ icon: 'audit', title: t('audits.empty.filtered') }}
      />
    </Screen>
  );
}
