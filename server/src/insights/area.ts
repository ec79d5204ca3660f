import type { Area } from '../records/route';

export const insightsArea: Area = { routes: [] };
