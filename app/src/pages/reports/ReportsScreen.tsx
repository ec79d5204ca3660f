import { DEFAULT_PERIOD_DAYS, lastDays, metricsFor, reportFileName } from '@hqms/domain/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Loaded, Screen, toast, useAttempt, useFormat } from '../../components';
import { shareFile } from '../../device/sharing';
import { useActor, useToday } from '../../services/core';
import { useReport, type ReportChoice } from '../../services/reports';
import { ReportChoices } from './ReportChoices';
import { SummaryTable } from './SummaryTable';
import { TrendCard } from './TrendCard';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const today = useToday();
  const [first = 'audit-compliance'] = metricsFor(useActor());
  const [choice, setChoice] = useState<ReportChoice>({
    metric: first,
    departmentId: undefined,
    ...lastDays(DEFAULT_PERIOD_DAYS, today),
  });
  const { metric } = choice;
  const read = useReport(choice);

  function share(): void {
    if (!read.data) return toast(t('reports.notLoaded'));
    const content = new TextEncoder().encode(read.data.csv);
    attempt(() => shareFile({ name: reportFileName(metric, choice), mimeType: 'text/csv', content }));
  }

  return (
    <Screen
      title={t('reports.title')}
      subtitle={`${format.day(choice.from)} – ${format.day(choice.to)}`}
      mainAction={{ label: t('reports.export'), icon: 'share', onPress: share }}
    >
      <ReportChoices choice={choice} onChange={(changes) => setChoice({ ...choice, ...changes })} />
      <Loaded read={read}>
        {(report) =>
          report.rows.length === 0 ? (
            <Card>
              <EmptyState
                icon="chart"
                title={t(`reports.metrics.${metric}.empty`)}
                hint={t('reports.emptyHint')}
              />
            </Card>
          ) : (
            <>
              <TrendCard {...{ metric, report }} />
              <SummaryTable {...{ metric, report }} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
