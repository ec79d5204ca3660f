import type { AreaSync } from './types';

export const maintenanceSync: AreaSync = {};
