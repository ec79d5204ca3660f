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
    const transaction = (await browserDatabase()).transaction('entries', 'readwrite', DURABLE);
    const { store, done } = transaction;
    try {
      await Promise.all([
        done,
        ...rows.map(async ([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
      ]);
    } catch (error) {
      // A request that throws before it is made leaves the others to commit.
      await Promise.allSettled([done, Promise.resolve().then(() => transaction.abort())]);
      throw error;
    }
  },

  async erase(prefix) {
    await (await browserDatabase()).delete('entries', startingWith(prefix));
  },
};
