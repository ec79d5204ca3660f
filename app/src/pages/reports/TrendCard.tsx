import type { Day } from '@hqms/domain/calendar';
import type { Metric, Report } from '@hqms/domain/reports';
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
  const spansYears = report.from.slice(0, 4) !== report.to.slice(0, 4);

  function labelOf(date: Day): string {
    if (report.grain !== 'month') return format.day(date);
    return spansYears ? `${format.month(date)} ${date.slice(0, 4)}` : format.month(date);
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
          points={report.trend.map(({ date, value }) => ({ label: labelOf(date), value }))}
          formatValue={figure}
          ceiling={metric === 'complaint-resolution' ? undefined : 100}
        />
      )}
    </Card>
  );
}
