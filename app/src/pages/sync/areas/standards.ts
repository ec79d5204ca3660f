import type { AreaSync } from './types';

export const standardsSync: AreaSync = {};
