import type { Audit } from '@hqms/domain/audits';
import type { Day } from '@hqms/domain/calendar';
import type { Organisation } from '@hqms/domain/people';
import type { Language } from './words';

/** What the worker is told about a file to make. Its reader has already been authorised. */
export interface ExportOrder {
  audit: Audit;
  organisation: Organisation;
  today: Day;
  language: Language;
}
