import { useService } from '../core';
import { complaintWritesOf, type ComplaintWrites } from './writes';

export { complaintResource } from './resource';

export const useComplaintWrites = (): ComplaintWrites => useService(complaintWritesOf);
