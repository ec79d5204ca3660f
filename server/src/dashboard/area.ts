import type { Area } from '../records/route';

export const dashboardArea: Area = { routes: [] };
