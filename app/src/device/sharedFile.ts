export interface SharedFile {
  /** With its extension. It may hold a record's title. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

// Four bytes each at worst, within the 255 that file systems allow.
const LONGEST_STEM = 58;

export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const stem = name.slice(0, dot).replace(/[^\p{L}\p{M}\p{N} _-]+/gu, '-');
  return Array.from(stem).slice(0, LONGEST_STEM).join('') + name.slice(dot);
}
