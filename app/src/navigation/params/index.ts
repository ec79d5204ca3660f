import type { ActionParams } from './actions';
import type { AuditParams } from './audits';
import type { ComplaintParams } from './complaints';
import type { DashboardParams } from './dashboard';
import type { DocumentParams } from './documents';
import type { HistoryParams } from './history';
import type { InsightParams } from './insights';
import type { MaintenanceParams } from './maintenance';
import type { PeopleParams } from './people';
import type { PlanningParams } from './planning';
import type { ReportParams } from './reports';
import type { StandardParams } from './standards';
import type { SyncParams } from './sync';
import type { TrainingParams } from './training';

/** Every screen, with what it is opened with. */
export type RouteParams = ActionParams &
  AuditParams &
  ComplaintParams &
  DashboardParams &
  DocumentParams &
  HistoryParams &
  InsightParams &
  MaintenanceParams &
  PeopleParams &
  PlanningParams &
  ReportParams &
  StandardParams &
  SyncParams &
  TrainingParams;

export type RouteName = keyof RouteParams;
