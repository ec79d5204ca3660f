import { lastMonths } from '@hqms/domain/insights';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Notice, ScrollPane } from '../../components';
import { useToday } from '../../services/core';
import { useScoreInsights } from '../../services/insights';
import { ClausesCard } from './ClausesCard';
import { InsightCards } from './InsightCards';
import { InsightFilters, type DatedFilter } from './InsightFilters';

const MONTHS_AT_FIRST = 12;

/** What finished audits add up to. It scrolls by itself. */
export function InsightsView(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Partial<DatedFilter>>({});
  const filter: DatedFilter = { ...lastMonths(MONTHS_AT_FIRST, useToday()), ...chosen };
  const read = useScoreInsights(filter);
  return (
    <ScrollPane>
      <InsightFilters filter={filter} onChange={(changes) => setChosen({ ...chosen, ...changes })} />
      {read.offline && read.data && <Notice tone="neutral" icon="offline" message={t('insights.offline')} />}
      <Loaded read={read}>
        {(scores) =>
          scores.audits === 0 ? (
            <EmptyState icon="chart" title={t('insights.empty')} hint={t('insights.emptyHint')} />
          ) : (
            <InsightCards scores={scores} filter={filter} />
          )
        }
      </Loaded>
      {read.data && <ClausesCard key={filter.checklistId} filter={filter} />}
    </ScrollPane>
  );
}
