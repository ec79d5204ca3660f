import type { Id } from '@hqms/domain/records';
import sharp from 'sharp';
import { closingEntryOf } from '../../audits/closingEntry';
import { withQuestions } from '../../audits/plans';
import { previousOf } from '../../audits/previous';
import type { JobContext } from '../../records/jobs';
import type { ExportOrder } from '../order';
import { digestPhotos, sealOf } from '../seal';
import { namesIn, recordOf } from '../store';
import { WORDS } from '../words';
import { renderReport } from './document';

/** About 250 dots an inch at the size that a photo is printed. */
const PRINT_SIDE = 640;

/**
 * Null for bytes that are no longer a picture. The report then says so in the photo's place.
 * A finer kernel and optimised coding would take two thirds longer, for no smaller a file.
 */
function printSized(bytes: Buffer): Promise<Buffer | null> {
  return sharp(bytes)
    .resize(PRINT_SIDE, PRINT_SIDE, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 76, optimiseCoding: false })
    .toBuffer()
    .catch(() => null);
}

export async function makeReport(order: ExportOrder, context: JobContext): Promise<Buffer> {
  const { audit, organisation, today, language } = order;
  const { db } = context;
  const record = await recordOf(db, audit);
  const planned = await withQuestions(db, audit);
  const photos = new Map<Id, Buffer>();
  const digests = await digestPhotos(context, audit.id, async (id, bytes) => {
    const jpeg = bytes.length > 0 && (await printSized(bytes));
    if (jpeg) photos.set(id, jpeg);
  });
  const source = {
    ...record,
    organisation,
    today,
    photos,
    questions: planned.questions,
    names: await namesIn(db),
    previous: await previousOf(db, planned),
    isPreviousSealed: (await closingEntryOf(db, audit.id)).previous !== undefined,
    seal: await sealOf(db, record, digests),
  };
  return renderReport(source, WORDS[language]);
}
