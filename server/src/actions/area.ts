import { listRoutes } from '../records/lists';
import type { Area } from '../records/route';
import { actionList } from './list';
import { registerJob, registerRoute } from './register';
import { actionRoutes } from './routes';

export const actionsArea: Area = {
  routes: [...listRoutes(actionList), ...actionRoutes, registerRoute],
  jobs: [registerJob],
};
