import { requireAllowed } from '@hqms/domain/errors';
import { oversees } from '@hqms/domain/records';
import {
  mayReadReport,
  METRICS,
  periodOf,
  reportFileName,
  reportOf,
  reportQuerySchema,
  tableOf,
  type Metric,
} from '@hqms/domain/reports';
import { toCsv } from '../files/csv';
import type { Job } from '../records/jobs';
import { FileReply, readRoute, type Area, type Route } from '../records/route';
import { SAMPLERS, type Scope } from './samples';

const SUMMARIES: Record<Metric, string> = {
  'audit-compliance': 'The score of each completed or closed audit, and their mean.',
  'complaint-resolution': 'The days that each resolved complaint took, and their mean.',
  'training-completion': 'The share of training due that was passed, by department and month.',
  'equipment-uptime': 'The share of time that equipment was in service, by department and month.',
};

/** It gives the reply as text, since a report can have tens of thousands of rows to write out. */
const reportJob: Job<{ metric: Metric; scope: Scope; asCsv: boolean; withCsv?: boolean }, string> = {
  name: 'report',
  async run({ metric, scope, asCsv, withCsv }, { db }) {
    const samples = await SAMPLERS[metric](db, scope);
    const departments = await db.selectFrom('departments').select(['id', 'name']).execute();
    const names = new Map(departments.map(({ id, name }) => [id, name]));
    const { from, to } = scope;
    const report = reportOf(metric, { from, to }, samples, (id) => names.get(id ?? '') ?? '');
    if (asCsv) return toCsv(tableOf(metric, report));
    return JSON.stringify(withCsv ? { ...report, csv: toCsv(tableOf(metric, report)) } : report);
  },
};

const reportRoute = (metric: Metric): Route =>
  readRoute({
    path: `/reports/${metric}`,
    summary: SUMMARIES[metric],
    allowed: (actor) => mayReadReport(actor, metric),
    query: reportQuerySchema,
    read: async ({ services, actor, today, timeZone, now }, { query }) => {
      const { departmentId, withCsv } = query;
      if (departmentId && actor.role === 'manager') requireAllowed(oversees(actor, departmentId));
      const scope = { ...periodOf(query, today), actor, departmentId, timeZone, now };
      const asCsv = query.format === 'csv';
      const text = await services.jobs.run(reportJob, { metric, scope, asCsv, withCsv });
      return asCsv
        ? new FileReply('text/csv; charset=utf-8', text, reportFileName(metric, scope))
        : new FileReply('application/json; charset=utf-8', text);
    },
  });

export const reportsArea: Area = { routes: METRICS.map(reportRoute), jobs: [reportJob] };
