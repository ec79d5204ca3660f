import type { Audit } from '@hqms/domain/audits';
import type { Seal } from '@hqms/domain/history';
import type { Job } from '../records/jobs';
import { findingsCsv } from './findingsCsv';
import type { ExportOrder } from './order';
import { digestPhotos, sealOf } from './seal';
import { namesIn, recordOf } from './store';
import { WORDS } from './words';

export const sealJob: Job<Audit, Seal> = {
  name: 'auditSeal',
  run: async (audit, context) =>
    sealOf(context.db, await recordOf(context.db, audit), await digestPhotos(context, audit.id)),
};

export const findingsJob: Job<ExportOrder, string> = {
  name: 'auditFindings',
  run: async ({ audit, organisation, language }, { db }) =>
    findingsCsv(await recordOf(db, audit), await namesIn(db), organisation.timeZone, WORDS[language]),
};

export const reportJob: Job<ExportOrder, Uint8Array> = {
  name: 'auditReport',
  run: async (order, context) => (await import('./report/job')).makeReport(order, context),
};
