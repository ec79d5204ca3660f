import type { Id } from '@hqms/domain/records';
import type { Transport } from '../api';
import type { Disk, PhotoStore, TabLock, Vault } from '../device/contracts';

/** All that this folder knows of the world, so that Node can run it as a device does. */
export interface Platform {
  disk: Disk;
  vault: Vault;
  photos: PhotoStore;
  tabLock: TabLock;
  transport: Transport;
  /** The device's own clock, in milliseconds. */
  now: () => number;
  newId: () => Id;
  homeServer: string | null;
  allowsPlainHttp: boolean;
}
