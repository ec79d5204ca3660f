import type { AreaSync } from './types';

export const documentsSync: AreaSync = {};
