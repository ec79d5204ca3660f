import type { Area } from '../records/route';
import { handOverRoute } from './handOver';
import { programmeRoute } from './programmes';
import { seriesRoutes } from './series';
import { plannedRoutes } from './updatePlanned';

export const planningArea: Area = {
  routes: [programmeRoute, ...seriesRoutes, ...plannedRoutes, handOverRoute],
};
