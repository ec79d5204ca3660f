import * as SecureStore from 'expo-secure-store';
import type { Vault } from './contracts';

const KEY = 'hqms.tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) =>
    secret === null
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, secret, OPTIONS),
};
