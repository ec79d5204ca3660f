import { complaintResource } from '../complaints/resource';
import { prefetchAll } from '../core/lists';
import type { Prefetch } from './prefetch';

export const complaintsSet: Prefetch[] = [
  (workspace) => prefetchAll(workspace, complaintResource, { open: true }),
];
