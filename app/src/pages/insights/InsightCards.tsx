import type { ScoreInsights } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Loaded, Stack } from '../../components';
import { useFindingInsights } from '../../services/insights';
import { useLayout } from '../../theme';
import { Departments } from './Departments';
import type { DatedFilter } from './InsightFilters';
import { MostFailed } from './MostFailed';
import { Repeats } from './Repeats';
import { Trend } from './Trend';

interface InsightCardsProps {
  scores: ScoreInsights;
  filter: DatedFilter;
}

/** As tall as the departments beside it. */
const TALL_CHART = 290;

export function InsightCards({ scores, filter }: InsightCardsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const findings = useFindingInsights(filter);
  const [pair, half] = isWide ? [styles.pair, styles.half] : [];
  return (
    <>
      <Stack style={pair}>
        <Card title={t('insights.trend.title')} gap={0} style={half}>
          <Trend scores={scores} filter={filter} headline="period" height={isWide ? TALL_CHART : undefined} />
        </Card>
        <Card title={t('insights.departments.title')} style={half}>
          <Departments means={scores.departments} filter={filter} />
        </Card>
      </Stack>
      <Stack style={pair}>
        <Card title={t('insights.failed.title')} style={half}>
          <Loaded read={findings}>
            {({ mostFailed }) => <MostFailed questions={mostFailed} filter={filter} />}
          </Loaded>
        </Card>
        <Card title={t('insights.repeats.title')} style={half}>
          <Loaded read={findings}>{(found) => <Repeats findings={found} filter={filter} />}</Loaded>
        </Card>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1, minWidth: 0 },
});
