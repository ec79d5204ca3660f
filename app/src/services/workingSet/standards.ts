import type { Prefetch } from './prefetch';

export const standardsSet: Prefetch[] = [];
