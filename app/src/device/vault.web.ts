import type { Vault } from './contracts';
import { disk } from './disk';

const KEY = 'tokens';

// A browser has no keychain. Unlike localStorage, IndexedDB says when a new pair is really on disk.
export const vault: Vault = {
  read: async () => (await disk.read(KEY))[0]?.[1] ?? null,
  write: (secret) => disk.write([[KEY, secret]]),
};
