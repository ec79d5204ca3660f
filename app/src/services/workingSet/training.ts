import type { Prefetch } from './prefetch';

export const trainingSet: Prefetch[] = [];
