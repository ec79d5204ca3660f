import type { Workspace } from '../../sync';

/** Brings something onto the device that its user may need offline, usually through `prefetchAll`. */
export type Prefetch = (workspace: Workspace) => Promise<unknown>;
