import { refuseField, requireAllowed } from '@hqms/domain/errors';
import { LIMITS } from '@hqms/domain/records';
import {
  IMPORT_KINDS,
  importOptionsSchema,
  mayManageChecklists,
  type ImportOptions,
  type ImportPreview,
} from '@hqms/domain/standards';
import { field, parse } from '@hqms/domain/validation';
import type { InferType } from 'yup';
import type { Job } from '../../records/jobs';
import { readingOf, type Route } from '../../records/route';
import { uploadOf } from '../../records/upload';

/** The options as a form carries them: all as text. */
const formSchema = field.shape({
  sheet: field.text(LIMITS.titleMax),
  columns: field.text(LIMITS.titleMax),
  kind: field.choice(IMPORT_KINDS),
  suggest: field.choice(['true', 'false']),
});

function columnsIn(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    refuseField('columns', 'wrongType');
  }
}

const optionsIn = ({ sheet, columns, kind, suggest }: InferType<typeof formSchema>): ImportOptions =>
  parse(importOptionsSchema, {
    sheet: sheet || undefined,
    columns: columns ? columnsIn(columns) : undefined,
    kind,
    suggest: suggest === 'true',
  });

export const previewJob: Job<{ file: Uint8Array; options: ImportOptions }, ImportPreview> = {
  name: 'importPreview',
  run: async ({ file, options }) => (await import('./preview')).previewFile(file, options),
};

export const previewRoute: Route = {
  method: 'POST',
  path: '/imports/preview',
  summary: 'Read a CSV file, tab-separated text or XLSX workbook as clauses or questions. Saves nothing.',
  body: formSchema,
  upload: true,
  handle: async (call) => {
    requireAllowed(mayManageChecklists(readingOf(call).actor));
    const { fields, file } = await uploadOf(call, formSchema, LIMITS.importBytes);
    return call.services.jobs.run(previewJob, { file, options: optionsIn(fields) });
  },
};
