import type { Prefetch } from './prefetch';

export const complaintsSet: Prefetch[] = [];
