import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import type { AppState } from '../../redux';
import type { Runtime, Workspace } from '../../sync';
import { Derivation } from './derivation';
import { Stage } from './stage';

export interface Data {
  runtime: Runtime;
  workspace: Workspace | null;
  /** Sends and polls at once. */
  syncNow: () => void;
}

export const DataContext = createContext<Data | null>(null);

export const StageContext = createContext(new Stage(true));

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

export interface DerivedOptions {
  /** Follows a moment after the change is painted, so that what costs much to draw does not hold up a tap. */
  late?: boolean;
}

/**
 * `read(workspace)`, worked out again when one of `topics` moves or one of `inputs` changes.
 * Its caller redraws only if the result is another value, or an array with other members.
 */
export function useDerived<T>(
  topics: readonly string[],
  read: (workspace: Workspace) => T,
  inputs: unknown[] = [],
  { late = false }: DerivedOptions = {},
): T {
  const workspace = useWorkspace();
  const stage = useContext(StageContext);
  const bound = (): T => read(workspace);
  const derivation = useMemo(
    () => new Derivation(workspace.topics, topics, stage, late, bound),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the topics and `inputs` stand for all that `read` uses
    [workspace, stage, late, topics.join(' '), ...inputs],
  );
  derivation.read = bound;
  return useSyncExternalStore(derivation.subscribe, derivation.get);
}
