import type { Metric } from '@hqms/domain/reports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../components';

/** Writes a metric's value with its unit. */
export function useFigure(metric: Metric): (value: number | null) => string {
  const { t } = useTranslation();
  const { score } = useFormat();
  return (value) =>
    value === null ? score(null) : t(`reports.metrics.${metric}.figure`, { value: score(value) });
}
