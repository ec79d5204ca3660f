import { browserDatabase, DURABLE, startingWith } from './browserDatabase';
import type { PhotoStore } from './contracts';

const addresses = new Map<string, string>();

const keyOf = (folder: string, name: string): string => `${folder}/${name}`;

async function put(key: string, bytes: ArrayBuffer): Promise<void> {
  const { store, done } = (await browserDatabase()).transaction('photos', 'readwrite', DURABLE);
  await Promise.all([done, store.put(bytes, key)]);
}

async function blobOf(key: string): Promise<Blob | null> {
  const bytes = await (await browserDatabase()).get('photos', key);
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

export const photoStore: PhotoStore = {
  keep: async (folder, name, uri) => put(keyOf(folder, name), await (await fetch(uri)).arrayBuffer()),
  save: (folder, name, bytes) => put(keyOf(folder, name), bytes.slice().buffer),
  part: (folder, name) => blobOf(keyOf(folder, name)),

  async uri(folder, name) {
    const key = keyOf(folder, name);
    const blob = addresses.has(key) ? null : await blobOf(key);
    if (blob && !addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
    return addresses.get(key) ?? null;
  },

  async move(from, to, name) {
    const [source, destination] = [keyOf(from, name), keyOf(to, name)];
    const { store, done } = (await browserDatabase()).transaction('photos', 'readwrite');
    const bytes = await store.get(source);
    await Promise.all([done, bytes && store.put(bytes, destination), store.delete(source)]);
    const address = addresses.get(source);
    if (address) addresses.set(destination, address);
    addresses.delete(source);
  },

  async remove(folder, name) {
    const key = keyOf(folder, name);
    await (await browserDatabase()).delete('photos', key);
    URL.revokeObjectURL(addresses.get(key) ?? '');
    addresses.delete(key);
  },

  async list(folder) {
    const prefix = keyOf(folder, '');
    const keys = await (await browserDatabase()).getAllKeys('photos', startingWith(prefix));
    return keys.map((key) => key.slice(prefix.length));
  },
};
