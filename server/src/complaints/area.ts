import type { Area } from '../records/route';

export const complaintsArea: Area = { routes: [] };
