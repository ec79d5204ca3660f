import type { Area } from '../records/route';

export const maintenanceArea: Area = { routes: [] };
