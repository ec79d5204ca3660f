import type { Area } from '../records/route';
import { logRoute } from './log';

export const historyArea: Area = { routes: [logRoute] };
