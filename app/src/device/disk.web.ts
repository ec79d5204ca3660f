import { unwrap } from 'idb';
import { browserDatabase, DURABLE, startingWith } from './browserDatabase';
import type { Disk } from './contracts';

export const disk: Disk = {
  async read(prefix) {
    const { store } = (await browserDatabase()).transaction('entries');
    const range = startingWith(prefix);
    const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return keys.map((key, index) => [key, values[index] ?? '']);
  },

  async write(rows) {
    // Unwrapped, since this runs within a tap and needs no promise for each request.
    const transaction = unwrap(await browserDatabase()).transaction('entries', 'readwrite', DURABLE);
    const store = transaction.objectStore('entries');
    try {
      for (const [key, value] of rows) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      // Left to itself, it would commit only after the page has heard back about each request.
      transaction.commit();
    } catch (error) {
      // A request that throws before it is made leaves the others to commit.
      transaction.abort();
      throw error;
    }
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error ?? new Error('The write was abandoned.'));
    });
  },

  async erase(prefix) {
    await (await browserDatabase()).delete('entries', startingWith(prefix));
  },
};
