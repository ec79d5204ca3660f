import type { Area } from '../records/route';
import { exportRoutes } from './exports';
import { previewJob, previewRoute } from './import/route';
import { checklistRoutes, standardRoutes } from './routes';

export const standardsArea: Area = {
  routes: [...standardRoutes, ...checklistRoutes, ...exportRoutes, previewRoute],
  jobs: [previewJob],
};
