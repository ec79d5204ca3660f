import { Refusal } from '@hqms/domain/errors';
import { previewImport, type ImportOptions, type ImportPreview, type Sheet } from '@hqms/domain/standards';
import { readDelimited } from './delimited';
import { readWorkbook } from './workbook';

const ZIP = '504b0304';
/** The container of XLS and DOC files, and of any Office file with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** Goes by content, since files are often renamed and pasted cells have no name. */
async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (bytes.length === 0) throw new Refusal('importEmpty');
  if (signature === COMPOUND_FILE) throw new Refusal('importOldWorkbook');
  return signature === ZIP ? readWorkbook(bytes) : [readDelimited(bytes)];
}

export async function previewFile(file: Uint8Array, options: ImportOptions): Promise<ImportPreview> {
  return previewImport(await readSheets(Buffer.from(file.buffer, file.byteOffset, file.length)), options);
}
