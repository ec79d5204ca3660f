import type { Severity } from '@hqms/domain/complaints';
import type { DashboardFigures } from '@hqms/domain/dashboard';
import { sql } from 'kysely';
import { actionList } from '../actions/list';
import { auditList } from '../audits/list';
import { complaintList } from '../complaints/list';
import { orderList } from '../maintenance/lists';
import { allOf } from '../records/conditions';
import type { Reading } from '../records/context';
import { countOf } from '../records/lists';
import { readRoute, type Area } from '../records/route';
import { assignmentList } from '../training/lists';
import { workCountsFor } from './work';

async function openComplaints(reading: Reading): Promise<Record<Severity, number>> {
  const groups = await reading.db
    .selectFrom('complaints')
    .select(['severity', sql<number>`count(*)`.as('count')])
    .where(allOf(complaintList.where({ open: true }, reading)))
    .groupBy('severity')
    .execute();
  const counts = { low: 0, medium: 0, high: 0, critical: 0 };
  for (const { severity, count } of groups) counts[severity] = count;
  return counts;
}

async function figuresFor(reading: Reading): Promise<DashboardFigures> {
  return {
    openAudits: await countOf(reading, auditList, { open: true }),
    overdueActions: await countOf(reading, actionList, { overdue: true }),
    openComplaints: await openComplaints(reading),
    overdueTraining: await countOf(reading, assignmentList, { overdue: true }),
    overdueWorkOrders: await countOf(reading, orderList, { overdue: true }),
  };
}

export const dashboardArea: Area = {
  routes: [
    readRoute({
      path: '/dashboard',
      summary: 'Count what is open or overdue. Each figure is the length of its filtered list for this user.',
      read: figuresFor,
    }),
    readRoute({
      path: '/dashboard/work',
      summary: 'Count each kind of work that waits for this user.',
      read: workCountsFor,
    }),
  ],
};
