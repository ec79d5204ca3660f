import { acknowledgementListing, documentListing, versionListing } from '@hqms/domain/documents';
import { defineResource } from '../core/resource';

export const documentResource = defineResource('document', documentListing);
export const versionResource = defineResource('documentVersion', versionListing);
export const acknowledgementResource = defineResource('acknowledgement', acknowledgementListing);
