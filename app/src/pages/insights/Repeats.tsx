import type { FindingInsights, InsightFilter } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Text, useFormat } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useDepartments } from '../../services/core';
import { TOP_OF_RANKING, useFirstFew } from '../audits/useFirstFew';

interface RepeatsProps {
  findings: FindingInsights;
  filter: InsightFilter;
}

export function Repeats({ findings, filter }: RepeatsProps): ReactElement {
  const { repeats, repeatCount, cameBackCount } = findings;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const departments = useDepartments();
  const [shown, more] = useFirstFew(repeats, TOP_OF_RANKING);
  if (repeats.length === 0) return <Text tone="neutral">{t('insights.repeats.none')}</Text>;

  // A repeat counts failures from before the period too, so its records have no first day.
  const { from, ...earlierToo } = filter;
  return (
    <>
      <Text variant="caption">
        {t('insights.repeats.count', {
          total: format.number(repeatCount),
          cameBack: format.number(cameBackCount),
        })}
      </Text>

      <Rows>
        {shown.map(({ lastItemId, questionId, departmentId, question, times, lastAt, fixId }) => (
          <Row
            key={lastItemId}
            icon="repeat"
            tone={fixId ? 'bad' : 'warning'}
            title={question}
            caption={t('insights.repeats.caption', {
              department: departments.nameOf(departmentId),
              times,
              day: format.dayOf(lastAt),
            })}
            status={fixId ? { label: t('insights.repeats.cameBack'), tone: 'bad' } : undefined}
            onPress={() =>
              navigation.navigate('InsightAnswers', {
                ...earlierToo,
                questionId,
                departmentId,
                failed: true,
              })
            }
          />
        ))}
        {shown.length === repeats.length && repeatCount > repeats.length && (
          <Text variant="caption">{t('insights.repeats.more', { shown: repeats.length })}</Text>
        )}
      </Rows>
      {more}
    </>
  );
}
