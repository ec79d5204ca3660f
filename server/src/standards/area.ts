import type { Area } from '../records/route';
import { checklistRoutes, standardRoutes } from './routes';

export const standardsArea: Area = { routes: [...standardRoutes, ...checklistRoutes] };
