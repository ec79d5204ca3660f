import type { ClauseCompliance, InsightFilter } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, useFormat } from '../../components';
import { useAppNavigation } from '../../navigation';
import { scoreTone } from '../../theme';
import { BarRow } from './BarRow';

interface ClauseRowProps {
  clause: ClauseCompliance;
  filter: InsightFilter;
}

export function ClauseRow({ clause, filter }: ClauseRowProps): ReactElement {
  const { clauseId, score, compliant, nonCompliant, everAudited } = clause;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const title = `${clause.ref} · ${clause.text}`;
  if (!everAudited)
    return <Row title={title} status={{ label: t('insights.clauses.neverOne'), tone: 'warning' }} />;
  if (score === null) return <Row title={title} caption={t('insights.clauses.notInPeriod')} />;
  return (
    <BarRow
      title={title}
      caption={t('insights.clauses.share', {
        compliant: format.number(compliant),
        scored: format.number(compliant + nonCompliant),
      })}
      figure={format.score(score)}
      value={score / 100}
      tone={scoreTone(score)}
      onPress={() => navigation.navigate('InsightAnswers', { ...filter, clauseId })}
    />
  );
}
