import { complaintListing } from '@hqms/domain/complaints';
import { defineResource } from '../core/resource';

export const complaintResource = defineResource('complaint', complaintListing);
