import { SEVERITIES, type Severity } from '@hqms/domain/complaints';
import type { DashboardFigures } from '@hqms/domain/dashboard';
import { actionList } from '../actions/list';
import { auditList } from '../audits/list';
import { complaintList } from '../complaints/list';
import { orderList } from '../maintenance/lists';
import type { Reading } from '../records/context';
import { countOf } from '../records/lists';
import { readRoute, type Area } from '../records/route';
import { assignmentList } from '../training/lists';
import { workCountsFor } from './work';

async function openComplaints(reading: Reading): Promise<Record<Severity, number>> {
  const counts = SEVERITIES.map(async (severity) => [
    severity,
    await countOf(reading, complaintList, { open: true, severity }),
  ]);
  return Object.fromEntries(await Promise.all(counts)) as Record<Severity, number>;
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
