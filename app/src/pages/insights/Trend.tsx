import { auditsBehind, latestMovement, monthWithin } from '@hqms/domain/insights';
import type { InsightFilter, Movement, Period, ScoreInsights } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Inline, LineChart, Pill, Pressable, Text, useFormat } from '../../components';
import { useAppNavigation } from '../../navigation';
import { size } from '../../theme';

interface TrendProps {
  scores: ScoreInsights;
  filter: InsightFilter & Period;
  /** What the large figure is the mean of. */
  headline: 'latestMonth' | 'period';
  height?: number;
}

function ChangePill({ month, change }: NonNullable<Movement['since']>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = {
    month: format.month(month),
    change: `${change > 0 ? '+' : '−'}${format.score(Math.abs(change))}`,
  };
  if (change === 0) return <Pill label={t('insights.trend.level', words)} />;
  return <Pill label={t('insights.trend.change', words)} tone={change > 0 ? 'good' : 'bad'} />;
}

/** The mean score and its line by month. The figure and each point open their audits. */
export function Trend({ scores, filter, headline, height }: TrendProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const movement = latestMovement(scores.months);
  if (!movement)
    return <EmptyState icon="chart" title={t('insights.trend.none')} hint={t('insights.trend.noneHint')} />;

  const open = (period: Period): void =>
    navigation.navigate('AuditList', { filter: auditsBehind({ ...filter, ...period }) });
  const percent = (score: number | null): string => t('insights.percent', { score: format.score(score) });
  const isMonthly = headline === 'latestMonth';
  const needsYears = scores.months.length > 12;
  const points = scores.months.map(({ month, score }) => ({
    month,
    value: score,
    label: needsYears ? `${format.month(month)} ${month.slice(2, 4)}` : format.month(month),
  }));
  return (
    <>
      <Pressable
        onPress={() => open(isMonthly ? monthWithin(movement.month, filter) : filter)}
        style={styles.figure}
      >
        <Inline wrap>
          <Text variant="figure">{percent(isMonthly ? movement.score : scores.score)}</Text>
          <Text variant="caption">
            {isMonthly ? format.monthAndYear(movement.month) : t('insights.audits', { count: scores.audits })}
          </Text>
          {isMonthly && movement.since && <ChangePill {...movement.since} />}
        </Inline>
      </Pressable>
      <LineChart
        label={t('insights.trend.chart')}
        points={points}
        ceiling={100}
        height={height}
        formatValue={percent}
        onPressPoint={({ month }) => open(monthWithin(month, filter))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: size.touch, justifyContent: 'center', alignSelf: 'flex-start', maxWidth: '100%' },
});
