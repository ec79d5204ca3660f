import { text } from 'node:stream/consumers';
import { Refusal } from '@hqms/domain/errors';
import { LIMITS, MEGABYTE } from '@hqms/domain/records';
import yauzl, { type Entry } from 'yauzl';

const MOST_PARTS = 5_000;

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
  return parts;
}
