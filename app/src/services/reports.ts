import type { Id } from '@hqms/domain/records';
import type { Metric, Period, Report } from '@hqms/domain/reports';
import { useGet, type Read } from './core';

export interface ReportChoice extends Period {
  metric: Metric;
  departmentId: Id | undefined;
}

/** With its exported file, which is then on the device for as long as the report is. */
export const useReport = ({ metric, ...query }: ReportChoice): Read<Report & { csv: string }> =>
  useGet(`/reports/${metric}`, { ...query, withCsv: true });
