import { safeFileName, type SharedFile } from './sharedFile';

const DOWNLOAD_START_MS = 60_000;

/** Downloads the file. */
export function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
