import type { TabLock } from './contracts';

/** A device runs one copy of the app. */
export const tabLock: TabLock = { acquire: () => Promise.resolve(true) };
