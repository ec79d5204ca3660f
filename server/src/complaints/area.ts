import { listRoutes } from '../records/lists';
import type { Area } from '../records/route';
import { complaintList } from './list';
import { complaintRoutes } from './routes';

export const complaintsArea: Area = { routes: [...listRoutes(complaintList), ...complaintRoutes] };
