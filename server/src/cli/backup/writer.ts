import { createHash, randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Header } from 'tar';
import { flushFolder } from '../../files/photoFolder';
import { BLOCK, CHECKSUM, paddingAfter } from './format';

export type AddFile = (path: string, content: Buffer) => Promise<void>;

function refuseExisting(file: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name, or remove it first.`);
}

function tarEntry(path: string, content: Buffer): Buffer {
  const block = Buffer.alloc(BLOCK);
  new Header({ path, size: content.length, type: 'File', mode: 0o600, mtime: new Date() }).encode(block);
  return Buffer.concat([block, content, Buffer.alloc(paddingAfter(content.length))]);
}

/** Writes the files that `fill` adds as a tar, which takes the name `file` only once it is whole and on disk. */
export async function writeArchive<T>(file: string, fill: (add: AddFile) => Promise<T>): Promise<T> {
  refuseExisting(file);
  if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const output = await open(partial, 'wx', 0o600);
  const discard = (): void => rmSync(partial, { force: true });
  process.once('exit', discard);
  const hash = createHash('sha256');
  const add: AddFile = (path, content) => {
    const entry = tarEntry(path, content);
    hash.update(entry);
    return output.writeFile(entry);
  };
  const result = await fill(add);
  await output.writeFile(tarEntry(CHECKSUM, Buffer.from(hash.digest('hex'))));
  await output.writeFile(Buffer.alloc(2 * BLOCK));
  await output.sync();
  await output.close();
  refuseExisting(file);
  await rename(partial, file);
  process.off('exit', discard);
  await flushFolder(dirname(file));
  return result;
}
