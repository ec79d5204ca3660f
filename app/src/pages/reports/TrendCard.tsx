import { addMonths, monthOf, type Day } from '@hqms/domain/calendar';
import { evenTrend, type Metric, type Report } from '@hqms/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LineChart, Stack, Text, useFormat } from '../../components';
import { useFigure } from './useFigure';

interface TrendCardProps {
  metric: Metric;
  report: Report;
}

export function TrendCard({ metric, report }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = useFigure(metric);
  const name = t(`reports.metrics.${metric}.name`);
  const repeatsMonths = monthOf(report.to) >= monthOf(addMonths(report.from, 12));

  /** Short enough for a phone's axis. The screen's subtitle has the years. */
  function labelOf(date: Day): string {
    const month = format.month(date);
    if (report.grain !== 'month') return `${Number(date.slice(8))} ${month}`;
    return repeatsMonths ? `${month} ’${date.slice(2, 4)}` : month;
  }

  return (
    <Card title={`${name} · ${t(`reports.grains.${report.grain}`)}`}>
      <Stack gap={0}>
        <Text variant="figure">{figure(report.summary)}</Text>
        <Text variant="caption">{t(`reports.metrics.${metric}.meaning`)}</Text>
      </Stack>
      {report.trend.length > 0 && (
        <LineChart
          label={name}
          points={evenTrend(report).map(({ date, value }) => ({ label: labelOf(date), value }))}
          joinsGaps
          formatValue={figure}
          ceiling={metric === 'complaint-resolution' ? undefined : 100}
        />
      )}
    </Card>
  );
}
