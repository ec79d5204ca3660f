import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RecordList, Screen, StatusTabs } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import { useRecord } from '../../services/core';
import { useClauseCompliance } from '../../services/insights';
import { standardResource } from '../../services/standards';
import { CLAUSE_GROUPS, clausesIn } from './clauseGroups';
import { ClauseRow } from './ClauseRow';
import { useFilterText } from './useFilterText';

export function ClausesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'InsightClauses'>();
  const { standardId, group = 'all', ...filter } = useParams<'InsightClauses'>();
  const standard = useRecord(standardResource, standardId).data;
  const read = useClauseCompliance({ ...filter, standardId });
  const subtitle = [standard?.code, useFilterText(filter)].filter(Boolean).join(' · ');
  const clauses = read.data?.clauses;
  const items = useMemo(
    () => clausesIn(group, clauses ?? []).map((clause) => ({ ...clause, id: clause.clauseId })),
    [group, clauses],
  );
  const options = CLAUSE_GROUPS.map((value) => ({
    value,
    label: t(`insights.clauses.${value}`),
    count: clauses && clausesIn(value, clauses).length,
  }));
  return (
    <Screen
      title={t('insights.clauses.title')}
      subtitle={subtitle}
      narrow
      scroll={false}
      toolbar={
        <StatusTabs
          label={t('insights.clauses.title')}
          options={options}
          value={group}
          onChange={(next) => navigation.setParams({ group: next })}
        />
      }
    >
      <RecordList
        list={{ ...read, items }}
        empty={{ icon: 'standard', title: t('insights.clauses.none'), hint: t('insights.clauses.noneHint') }}
        renderItem={(clause) => (
          <Card>
            <ClauseRow clause={clause} filter={filter} />
          </Card>
        )}
      />
    </Screen>
  );
}
