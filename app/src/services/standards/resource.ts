import { checklistListing, standardListing } from '@hqms/domain/standards';
import { defineResource } from '../core/resource';

export const standardResource = defineResource('standard', standardListing);
export const checklistResource = defineResource('checklist', checklistListing);
