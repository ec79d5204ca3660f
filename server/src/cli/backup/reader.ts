import { createHash } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { Header } from 'tar';
import { STEP_NAMES } from '../../db/migrate';
import { progressOf } from '../progress';
import {
  BLOCK,
  CHECKSUM,
  FORMAT,
  isContentPath,
  LARGEST_FILE,
  MANIFEST,
  manifestSchema,
  paddingAfter,
  type Manifest,
} from './format';

export interface Archive {
  manifest: Manifest;
  /** The tables' parts and the photos, in the order in which they were written. */
  paths: string[];
  /** Undefined when the archive has no such file. */
  read: (path: string) => Promise<Buffer | undefined>;
}

const NOT_A_BACKUP = 'This file is not an hqms backup. If it was compressed or encrypted, undo that first.';

export const damaged = (sign: string): Error => new Error(`The backup is damaged: ${sign}.`);

async function bytesAt(input: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await input.read(Buffer.allocUnsafe(length), 0, length, position);
  if (bytesRead < length) throw damaged('it ends early');
  return buffer;
}

function fileIn(block: Buffer): { path: string; size: number } | undefined {
  try {
    const { cksumValid, type, path = '', size = 0 } = new Header(block);
    return cksumValid && type === 'File' && size <= LARGEST_FILE ? { path, size } : undefined;
  } catch {
    return undefined;
  }
}

function manifestIn(content: Buffer): Manifest {
  let manifest: Manifest;
  try {
    manifest = manifestSchema.validateSync(JSON.parse(content.toString()));
  } catch {
    throw damaged('its manifest cannot be read');
  }
  if (manifest.format > FORMAT || manifest.steps.some((step) => !STEP_NAMES.includes(step))) {
    const release = JSON.stringify(manifest.release);
    throw new Error(`This backup is from a newer release, ${release}. Install that release or a later one.`);
  }
  return manifest;
}

/** Checks the whole file before anything is taken from it. No name in it is ever used as a path on disk. */
export async function checkArchive(input: FileHandle): Promise<Archive> {
  const { size: total } = await input.stat();
  const first = total >= BLOCK ? fileIn(await bytesAt(input, 0, BLOCK)) : undefined;
  if (first?.path !== MANIFEST) throw new Error(NOT_A_BACKUP);
  const manifest = manifestIn(await bytesAt(input, BLOCK, first.size));

  const places = new Map<string, [start: number, size: number]>();
  const hash = createHash('sha256');
  const progress = progressOf('Checking the backup');
  for (let position = 0; ; progress(position, total)) {
    const block = await bytesAt(input, position, BLOCK);
    const file = fileIn(block);
    if (!file) throw damaged(`there is no ordinary file at byte ${position}`);
    const { path, size } = file;
    const padded = await bytesAt(input, position + BLOCK, size + paddingAfter(size));
    if (path === CHECKSUM) {
      if (padded.toString('utf8', 0, size) !== hash.digest('hex')) throw damaged('its checksum is wrong');
      break;
    }
    if (position > 0) {
      if (!isContentPath(path) || places.has(path))
        throw damaged(`${JSON.stringify(path)} has no place in it`);
      places.set(path, [position + BLOCK, size]);
    }
    hash.update(block).update(padded);
    position += BLOCK + padded.length;
  }
  return {
    manifest,
    paths: [...places.keys()],
    read: async (path) => {
      const place = places.get(path);
      return place && (await bytesAt(input, ...place));
    },
  };
}
