/** What the data layer needs of a device. Phones, browsers and tests each supply their own. */

export type Row = readonly [key: string, value: string];

export interface Disk {
  read: (prefix: string) => Promise<Row[]>;
  /** All or nothing, and durable once it resolves. Null deletes a row. */
  write: (rows: readonly (readonly [key: string, value: string | null])[]) => Promise<void>;
  erase: (prefix: string) => Promise<void>;
}

/** Holds one short secret. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (secret: string | null) => Promise<void>;
}

/** A file as `FormData` takes it: a blob in a browser, a file's address on a device. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export interface PhotoStore {
  /** Copies a picked file, which the system may delete at any time, into the app's own storage. */
  keep: (folder: string, name: string, uri: string) => Promise<void>;
  save: (folder: string, name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** An address that an image can show, or null without such a photo. */
  uri: (folder: string, name: string) => Promise<string | null>;
  part: (folder: string, name: string) => Promise<FilePart | null>;
  move: (from: string, to: string, name: string) => Promise<void>;
  remove: (folder: string, name: string) => Promise<void>;
  list: (folder: string) => Promise<string[]>;
}

export interface TabLock {
  /** Resolves to false when another tab holds the lock, unless `steal` is set. */
  acquire: (options: { steal: boolean; onLost: () => void }) => Promise<boolean>;
}

/** Sorts after every key, so `prefix + LAST_CHARACTER` ends the prefix's range. */
export const LAST_CHARACTER = '\uffff';
