import type { FailedQuestion, InsightFilter } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useFormat } from '../../components';
import { useAppNavigation } from '../../navigation';
import { TOP_OF_RANKING, useFirstFew } from '../audits/useFirstFew';
import { BarRow } from './BarRow';

interface MostFailedProps {
  questions: FailedQuestion[];
  filter: InsightFilter;
}

export function MostFailed({ questions, filter }: MostFailedProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [shown, more] = useFirstFew(questions, TOP_OF_RANKING);
  const [worst] = questions;
  if (!worst) return <Text tone="neutral">{t('insights.failed.none')}</Text>;
  return (
    <>
      {shown.map(({ questionId, question, clauseRef, compliant, nonCompliant }) => {
        const counts = {
          failed: format.number(nonCompliant),
          scored: format.number(compliant + nonCompliant),
        };
        return (
          <BarRow
            key={questionId}
            title={question}
            caption={[clauseRef, t('insights.failed.share', counts)].filter(Boolean).join(' · ')}
            figure={counts.failed}
            value={nonCompliant / worst.nonCompliant}
            tone="bad"
            onPress={() => navigation.navigate('InsightAnswers', { ...filter, questionId, failed: true })}
          />
        );
      })}
      {more}
    </>
  );
}
