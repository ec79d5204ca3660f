import type { AreaSync } from './types';

export const trainingSync: AreaSync = {};
