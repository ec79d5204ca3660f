import { isMonthly, type Metric, type Report } from '@hqms/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text, useFormat } from '../../components';
import { colors, size, space, type TextVariant } from '../../theme';
import { useFigure } from './useFigure';

/** On a phone each holds the longest word of its heading, which would otherwise push the others out of line. */
const COLUMN_SHARES = [5, 3, 4];

interface LineProps {
  cells: [name: string, count: string, value: string];
  variant: TextVariant;
}

function Line({ cells, variant }: LineProps): ReactElement {
  const isHeader = variant === 'label';
  return (
    <View role="row" style={[styles.line, !isHeader && styles.ruled]}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={variant}
          style={[{ flex: COLUMN_SHARES[column] }, column > 0 && styles.number]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

interface SummaryTableProps {
  metric: Metric;
  report: Report;
}

export function SummaryTable({ metric, report }: SummaryTableProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = useFigure(metric);
  // Departments share their months, so those do not add up.
  const total = isMonthly(metric) ? report.trend.length : report.rows.length;
  return (
    <Card title={t('reports.summary')}>
      <View role="table" aria-label={t('reports.summary')}>
        <Line
          variant="label"
          cells={[
            t('common.department'),
            t(`reports.metrics.${metric}.rows`),
            t(`reports.metrics.${metric}.value`),
          ]}
        />
        {report.departments.map(({ department, count, value }) => (
          <Line
            key={department}
            variant="body"
            cells={[department || t('reports.noDepartment'), format.number(count), figure(value)]}
          />
        ))}
        <Line variant="strong" cells={[t('reports.overall'), format.number(total), figure(report.summary)]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
