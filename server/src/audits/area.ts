import { listRoutes } from '../records/lists';
import { getRoute } from '../records/resource';
import type { Area } from '../records/route';
import { scanJob } from '../records/scans';
import { closeRoute } from './closing';
import { completionRoutes } from './completion';
import { auditList } from './list';
import { planRoutes } from './planning';
import { audits } from './resource';
import { roundRoutes } from './round';

export const auditsArea: Area = {
  routes: [
    ...listRoutes(auditList),
    getRoute(audits),
    ...planRoutes,
    ...roundRoutes,
    ...completionRoutes,
    closeRoute,
  ],
  jobs: [scanJob],
};
