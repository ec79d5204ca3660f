import type { AreaSync } from './types';

export const peopleSync: AreaSync = {};
