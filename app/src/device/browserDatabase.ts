import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { LAST_CHARACTER } from './contracts';

interface Stores extends DBSchema {
  entries: { key: string; value: string };
  photos: { key: string; value: ArrayBuffer };
}

let opening: Promise<IDBPDatabase<Stores>> | undefined;

export function browserDatabase(): Promise<IDBPDatabase<Stores>> {
  opening ??= openDB<Stores>('hqms', 1, {
    upgrade(database) {
      database.createObjectStore('entries');
      database.createObjectStore('photos');
      // Otherwise a browser that is short of space may evict unsent work.
      void navigator.storage?.persist();
    },
    terminated: () => (opening = undefined),
  });
  return opening;
}

export const startingWith = (prefix: string): IDBKeyRange =>
  IDBKeyRange.bound(prefix, prefix + LAST_CHARACTER);

export const DURABLE: IDBTransactionOptions = { durability: 'strict' };
