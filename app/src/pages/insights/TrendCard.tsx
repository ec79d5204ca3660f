import { lastMonths } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card, Loaded } from '../../components';
import { useToday } from '../../services/core';
import { useScoreInsights } from '../../services/insights';
import { Trend } from './Trend';

interface TrendCardProps {
  style?: StyleProp<ViewStyle>;
}

const MONTHS = 6;

/** The Dashboard's half year of audit scores. */
export function TrendCard({ style }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const period = lastMonths(MONTHS, useToday());
  const read = useScoreInsights(period);
  return (
    <Card title={t('insights.trend.title')} gap={0} style={style}>
      <Loaded read={read}>
        {(scores) => <Trend scores={scores} filter={period} headline="latestMonth" />}
      </Loaded>
    </Card>
  );
}
