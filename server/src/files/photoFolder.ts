import { access, constants, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export type PhotoSize = 'full' | 'thumb';

/** Makes a folder's list of files survive a power cut. */
export async function flushFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Fails now, and not at the first photo, if the folder cannot be written. */
export async function prepareDataFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
  await access(path, constants.W_OK);
}

/** The stored photos, named by keys that only the server makes. */
export class PhotoFolder {
  readonly root: string;

  constructor(dataFolder: string) {
    this.root = join(dataFolder, 'photos');
  }

  pathOf(key: string, size: PhotoSize = 'full'): string {
    // A restored record could name anything.
    if (!/^[\w-]+$/.test(key)) throw new Error('A photo has a name that this server would never give.');
    return join(this.root, key.slice(0, 2), size === 'full' ? key : `${key}.thumb`);
  }

  has(key: string): Promise<boolean> {
    return access(this.pathOf(key), constants.R_OK).then(
      () => true,
      () => false,
    );
  }

  /** Undefined when the file is not there. */
  read(key: string, size?: PhotoSize): Promise<Buffer | undefined> {
    return readFile(this.pathOf(key, size)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return undefined;
      throw error;
    });
  }

  /** Resolves once the photo would survive a power cut. */
  async save(key: string, full: Buffer, thumb: Buffer): Promise<void> {
    const folder = dirname(this.pathOf(key));
    const isNew = await mkdir(folder, { recursive: true, mode: 0o700 });
    const options = { flush: true, mode: 0o600 };
    await Promise.all([
      writeFile(this.pathOf(key), full, options),
      writeFile(this.pathOf(key, 'thumb'), thumb, options),
    ]);
    await flushFolder(folder);
    if (isNew) await Promise.all([flushFolder(this.root), flushFolder(dirname(this.root))]);
  }

  async erase(key: string): Promise<void> {
    await Promise.all([
      rm(this.pathOf(key), { force: true }),
      rm(this.pathOf(key, 'thumb'), { force: true }),
    ]);
  }
}
