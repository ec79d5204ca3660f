import type { Area } from '../records/route';

export const reportsArea: Area = { routes: [] };
