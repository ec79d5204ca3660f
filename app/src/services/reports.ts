import type { Id } from '@hqms/domain/records';
import type { Metric, Period, Report } from '@hqms/domain/reports';
import { useGet, useOnline, type Read } from './core';

export interface ReportChoice extends Period {
  metric: Metric;
  departmentId: Id | undefined;
}

export const useReport = ({ metric, ...query }: ReportChoice): Read<Report> =>
  useGet(`/reports/${metric}`, query);

/** The server writes the file, so this needs a connection. */
export function useReportCsv(): (choice: ReportChoice) => Promise<Uint8Array<ArrayBuffer>> {
  const { download } = useOnline();
  return ({ metric, ...query }) => download(`/reports/${metric}`, { ...query, format: 'csv' });
}
