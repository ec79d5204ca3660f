import type { Prefetch } from './prefetch';

export const documentsSet: Prefetch[] = [];
