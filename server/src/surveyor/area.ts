import { mayListAudits } from '@hqms/domain/audits';
import { field } from '@hqms/domain/validation';
import { auditTable } from '../audits/tables';
import type { Job } from '../records/jobs';
import { FileReply, readRoute, type Area, type Route } from '../records/route';
import { findReadable } from '../records/table';
import { findingsJob, reportJob, sealJob } from './jobs';
import type { ExportOrder } from './order';
import { LANGUAGES } from './words';

function exportRoute(
  file: string,
  type: string,
  summary: string,
  job: Job<ExportOrder, string | Uint8Array>,
): Route {
  return readRoute({
    path: `/audits/:id/${file}`,
    summary,
    allowed: mayListAudits,
    query: field.shape({ language: field.choice(LANGUAGES) }),
    read: async (reading, { id, query: { language = 'en' } }) => {
      const { services, organisation, today } = reading;
      const audit = await findReadable(reading, auditTable, id);
      const content = await services.jobs.run(job, { audit, organisation, today, language });
      return new FileReply(type, content, `audit-${audit.scheduledDate}-${file}`);
    },
  });
}

const sealRoute = readRoute({
  path: '/audits/:id/seal',
  summary:
    'Work out a closed audit’s fingerprint again, and say whether it is the one that it was closed with.',
  allowed: mayListAudits,
  read: async (reading, { id }) =>
    reading.services.jobs.run(sealJob, await findReadable(reading, auditTable, id)),
});

export const surveyorArea: Area = {
  routes: [
    exportRoute('report.pdf', 'application/pdf', 'The audit’s report.', reportJob),
    exportRoute(
      'findings.csv',
      'text/csv; charset=utf-8',
      'The findings, a row for each action.',
      findingsJob,
    ),
    sealRoute,
  ],
  jobs: [reportJob, findingsJob, sealJob],
};
