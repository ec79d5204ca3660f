import type { Prefetch } from './prefetch';

export const planningSet: Prefetch[] = [];
