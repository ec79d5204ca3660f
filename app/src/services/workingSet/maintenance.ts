import type { Prefetch } from './prefetch';

export const maintenanceSet: Prefetch[] = [];
