import type { TabLock } from './contracts';

const NAME = 'hqms';

/** After a reload, the page's earlier self may hold the lock a moment longer. */
const PATIENCE_MS = 1500;

const byLock: TabLock['acquire'] = ({ steal, onLost }) =>
  new Promise((resolve) => {
    let held = false;
    const hold = (): Promise<never> => {
      held = true;
      resolve(true);
      return new Promise(() => undefined);
    };
    navigator.locks
      .request(NAME, steal ? { steal } : { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
      .catch(() => (held ? onLost() : resolve(false)));
  });

/** The newest tab takes over, and tells the others. */
const byAnnouncement: TabLock['acquire'] = ({ onLost }) => {
  const channel = new BroadcastChannel(NAME);
  channel.postMessage(null);
  channel.onmessage = () => {
    channel.close();
    onLost();
  };
  return Promise.resolve(true);
};

// Browsers offer locks only over HTTPS and on localhost.
export const tabLock: TabLock = { acquire: navigator.locks ? byLock : byAnnouncement };
