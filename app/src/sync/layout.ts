import type { Id } from '@hqms/domain/records';
import { v5 as uuidV5 } from 'uuid';

/** Raise this when a stored entry changes shape, and teach `readEntry` the old one. */
export const QUEUE_FORMAT = 1;

/** Raise this when a cached record changes shape. Devices then fetch everything again. */
export const CACHE_FORMAT = 1;

/** Every user's cache starts with this, and cached photos are in the folder of that name. */
export const CACHE = 'cache';

/** Where one user's data for one server is kept. */
export interface Layout {
  entries: string;
  chains: string;
  drafts: string;
  records: string;
  reads: string;
  facts: string;
  queuedPhotos: string;
}

export function layoutOf(server: string, userId: Id): Layout {
  const owner = uuidV5(server, userId);
  return {
    entries: `queue/${owner}/entry/`,
    chains: `queue/${owner}/chain/`,
    drafts: `queue/${owner}/draft/`,
    records: `${CACHE}/${owner}/record/`,
    reads: `${CACHE}/${owner}/read/`,
    facts: `${CACHE}/${owner}/facts`,
    queuedPhotos: `queue-${owner}`,
  };
}
