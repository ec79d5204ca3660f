import type { AreaRoutes } from '../types';
import { actionRoutes } from './actions';
import { auditRoutes } from './audits';
import { complaintRoutes } from './complaints';
import { dashboardRoutes } from './dashboard';
import { documentRoutes } from './documents';
import { historyRoutes } from './history';
import { insightRoutes } from './insights';
import { maintenanceRoutes } from './maintenance';
import { peopleRoutes } from './people';
import { planningRoutes } from './planning';
import { reportRoutes } from './reports';
import { standardRoutes } from './standards';
import { syncRoutes } from './sync';
import { trainingRoutes } from './training';

export const AREAS: AreaRoutes[] = [
  actionRoutes,
  auditRoutes,
  complaintRoutes,
  dashboardRoutes,
  documentRoutes,
  historyRoutes,
  insightRoutes,
  maintenanceRoutes,
  peopleRoutes,
  planningRoutes,
  reportRoutes,
  standardRoutes,
  syncRoutes,
  trainingRoutes,
];
