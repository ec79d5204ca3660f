import type { Area } from '../records/route';

export const surveyorArea: Area = { routes: [] };
