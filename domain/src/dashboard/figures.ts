import type { Severity } from '../complaints';

/** The reply to `GET /dashboard`. Each figure is the length of its filtered list for that reader. */
export interface DashboardFigures {
  openAudits: number;
  overdueActions: number;
  openComplaints: Record<Severity, number>;
  overdueTraining: number;
  overdueWorkOrders: number;
}
