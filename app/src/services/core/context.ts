import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import type { AppState } from '../../redux';
import type { Runtime, Workspace } from '../../sync';

export interface Data {
  runtime: Runtime;
  workspace: Workspace | null;
  /** Sends and polls at once. */
  syncNow: () => void;
}

export const DataContext = createContext<Data | null>(null);

/** False under a screen that is covered, which then neither redraws nor refetches until it shows again. */
export const ShownContext = createContext(true);

export const useIsShown = (): boolean => useContext(ShownContext);

export const useAppState = useSelector.withTypes<AppState>();

export function useData(): Data {
  const data = useContext(DataContext);
  if (!data) throw new Error('This needs a DataProvider above it.');
  return data;
}

export function useWorkspace(): Workspace {
  const { workspace } = useData();
  if (!workspace) throw new Error('This may be used only while the session is ready.');
  return workspace;
}

/** `make(workspace)`, made once. `make` must be a function of a module, not of a component. */
export function useService<T>(make: (workspace: Workspace) => T): T {
  const workspace = useWorkspace();
  return useMemo(() => make(workspace), [make, workspace]);
}

/** `read(workspace)`, worked out again when one of `topics` moves or one of `inputs` changes. */
export function useDerived<T>(
  topics: readonly string[],
  read: (workspace: Workspace) => T,
  inputs: unknown[] = [],
): T {
  const workspace = useWorkspace();
  const names = topics.join(' ');
  const isShown = useIsShown();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = (isShown ? names.split(' ') : []).map((topic) =>
        workspace.topics.subscribe(topic, listener),
      );
      return () => stops.forEach((stop) => stop());
    },
    [workspace, names, isShown],
  );
  const revision = useSyncExternalStore(subscribe, () =>
    topics.reduce((sum, topic) => sum + workspace.topics.revision(topic), 0),
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision and `inputs` stand for all that `read` uses
  return useMemo(() => read(workspace), [workspace, names, revision, ...inputs]);
}
