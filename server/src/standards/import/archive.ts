import { text } from 'node:stream/consumers';
import { Refusal } from '@hqms/domain/errors';
import { LIMITS, MEGABYTE } from '@hqms/domain/records';
import yauzl, { type Entry } from 'yauzl';

const MOST_PARTS = 5_000;
const MOST_DETAILS = 1_000_000;

/** Any element but a row, a cell and their content, which the survey counts. */
const DETAIL = /<(?![/?]|(?:\w{1,20}:)?(?:c|v|t|f|is|row)[\s/>])/g;

/** Each text, style and merge of a cell becomes an object when read, however few bytes it takes. */
function requireFewDetails(parts: Iterable<string>): void {
  let count = 0;
  for (const xml of parts) {
    for (const details = xml.matchAll(DETAIL); !details.next().done;) {
      if ((count += 1) > MOST_DETAILS)
        throw new Refusal('importTooManyCells', { params: { max: MOST_DETAILS } });
    }
  }
}

/** The XML parts of a workbook by path. Sizes are added up before anything is unpacked, and yauzl holds each part to its size. */
export async function unpackParts(bytes: Buffer): Promise<Map<string, string>> {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MOST_PARTS) throw new Refusal('importNotATable');
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > LIMITS.importUnpackedBytes) {
    throw new Refusal('importUnpacksTooLarge', { params: { max: LIMITS.importUnpackedBytes / MEGABYTE } });
  }
  if (!entries.some((entry) => entry.fileName === 'xl/workbook.xml')) throw new Refusal('importNotATable');

  const parts = new Map<string, string>();
  for (const entry of entries.filter(({ fileName }) => /\.(xml|rels)$/.test(fileName))) {
    parts.set(entry.fileName, await text(await archive.openReadStreamPromise(entry)));
  }
  requireFewDetails(parts.values());
  return parts;
}
