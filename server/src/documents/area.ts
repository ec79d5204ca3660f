import type { Area } from '../records/route';

export const documentsArea: Area = { routes: [] };
