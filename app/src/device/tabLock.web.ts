import type { TabLock } from './contracts';

/** After a reload, the page's earlier self may hold the lock a moment longer. */
const PATIENCE_MS = 1500;

export const tabLock: TabLock = {
  acquire: ({ steal, onLost }) =>
    new Promise((resolve) => {
      // Browsers offer locks only over HTTPS and on localhost.
      if (!navigator.locks) return resolve(true);
      let held = false;
      const hold = (): Promise<never> => {
        held = true;
        resolve(true);
        return new Promise(() => undefined);
      };
      navigator.locks
        .request('hqms', steal ? { steal } : { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
        .catch(() => (held ? onLost() : resolve(false)));
    }),
};
