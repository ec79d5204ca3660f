import type { AreaSync } from './types';

export const complaintsSync: AreaSync = {};
