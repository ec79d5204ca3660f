import type { Area } from '../records/route';

export const planningArea: Area = { routes: [] };
