import type { Area } from '../records/route';

export const trainingArea: Area = { routes: [] };
