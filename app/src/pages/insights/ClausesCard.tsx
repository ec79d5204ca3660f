import type { InsightFilter } from '@hqms/domain/insights';
import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Icon, Inline, Loaded, PickerChip, useFormat } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useAll, useHeld } from '../../services/core';
import { useClauseCompliance } from '../../services/insights';
import { checklistResource, standardResource } from '../../services/standards';
import { CLAUSE_GROUPS, clausesIn } from './clauseGroups';
import { ClauseRow } from './ClauseRow';

interface ClausesCardProps {
  filter: InsightFilter;
}

const WEAKEST = 4;

function ClauseSummary({ filter, standardId }: ClausesCardProps & { standardId: Id }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const read = useClauseCompliance({ ...filter, standardId });
  return (
    <Loaded read={read}>
      {({ clauses }) => (
        <>
          <Inline wrap>
            {CLAUSE_GROUPS.map((group) => (
              <Chip
                key={group}
                label={`${t(`insights.clauses.${group}`)}: ${format.number(clausesIn(group, clauses).length)}`}
                onPress={() => navigation.navigate('InsightClauses', { ...filter, standardId, group })}
              >
                <Icon name="forward" size={14} tone="neutral" />
              </Chip>
            ))}
          </Inline>
          {clausesIn('failing', clauses)
            .slice(0, WEAKEST)
            .map((clause) => (
              <ClauseRow key={clause.clauseId} clause={clause} filter={filter} />
            ))}
        </>
      )}
    </Loaded>
  );
}

/** One standard's weakest clauses, and the way to all of them. A chosen checklist brings its own standard. */
export function ClausesCard({ filter }: ClausesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const standards = useAll(standardResource, {}).items;
  const checklist = useHeld(checklistResource, filter.checklistId);
  const [chosen, choose] = useState<Id>();
  const standardId = chosen ?? checklist?.standardId ?? standards[0]?.id;
  if (standardId === undefined) return null;
  const options = standards.map(({ id, code, title }) => ({ value: id, label: code, caption: title }));
  return (
    <Card
      title={t('insights.clauses.title')}
      trailing={
        <PickerChip
          label={t('insights.clauses.standard')}
          options={options}
          value={standardId}
          onChange={choose}
        />
      }
    >
      <ClauseSummary filter={filter} standardId={standardId} />
    </Card>
  );
}
