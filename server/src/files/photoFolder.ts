import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export type PhotoSize = 'full' | 'thumb';

async function flushFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** The stored photos, named by keys that only the server makes. */
export class PhotoFolder {
  readonly root: string;

  constructor(dataFolder: string) {
    this.root = join(dataFolder, 'photos');
  }

  pathOf(key: string, size: PhotoSize = 'full'): string {
    return join(this.root, key.slice(0, 2), size === 'full' ? key : `${key}.thumb`);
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
