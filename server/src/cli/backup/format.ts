import { array, number, object, string, type InferType } from 'yup';
import type { PhotoSize } from '../../files/photoFolder';

/** Rises when an older release could no longer read the layout. */
export const FORMAT = 1;

export const MANIFEST = 'manifest.json';
/** The last file: the SHA-256 of every byte before its header. */
export const CHECKSUM = 'checksum.sha256';

export const manifestSchema = object({
  format: number().required(),
  release: string().required(),
  takenAt: string().required(),
  /** The migrations that the data had been through. */
  steps: array(string().required()).required(),
}).strict();

export type Manifest = InferType<typeof manifestSchema>;

/** A tar header needs its file's size first, so a table goes in parts that fit in memory. */
export const partPath = (table: string, part: number): string =>
  `tables/${table}/${String(part).padStart(6, '0')}.ndjson.gz`;

export const tableOfPart = (path: string): string | undefined =>
  /^tables\/(\w+)\/\d+\.ndjson\.gz$/.exec(path)?.[1];

export const photoPath = (key: string, size: PhotoSize): string =>
  `photos/${key}${size === 'thumb' ? '.thumb' : ''}`;

export const isContentPath = (path: string): boolean =>
  tableOfPart(path) !== undefined || /^photos\/[\w-]+(\.thumb)?$/.test(path);

/** Far above any photo or part, and a bound on the memory that a false size can claim. */
export const LARGEST_FILE = 256 * 1024 * 1024;

export const BLOCK = 512;
export const paddingAfter = (size: number): number => (BLOCK - (size % BLOCK)) % BLOCK;
