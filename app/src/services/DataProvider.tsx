import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { keepAppFiles } from '../device/appFiles';
import { isInForeground, onWakeUp } from '../device/wakeUps';
import { Pacer, Runtime, type Platform } from '../sync';
import { saveDraftedNotes } from './audits/roundWrites';
import { departmentResource, peopleResource, useAll } from './core';
import { DataContext, useAppState } from './core/context';
import { devicePlatform } from './devicePlatform';
import { fetchWorkingSet } from './workingSet';

interface Props {
  children: ReactNode;
  /** Tests hand in a device of their own. */
  platform?: Platform;
}

/** Opens the device's data and keeps it in step with the server. */
export function DataProvider({ children, platform }: Props): ReactElement {
  const [runtime] = useState(() => new Runtime(platform ?? devicePlatform()));
  useEffect(() => {
    keepAppFiles();
    void runtime.start();
    return () => void runtime.stop();
  }, [runtime]);

  return (
    <Provider store={runtime.store}>
      <Paced runtime={runtime}>{children}</Paced>
    </Provider>
  );
}

function Paced({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactElement {
  const workspace = useAppState(({ session }) => (session.phase === 'ready' ? runtime.workspace : null));
  const pacer = useRef<Pacer>(null);

  useEffect(() => {
    if (!workspace) return;
    void saveDraftedNotes(workspace);
    const started = new Pacer(workspace, { prefetch: () => fetchWorkingSet(workspace), isInForeground });
    const stopListening = onWakeUp(started.wake);
    pacer.current = started;
    return () => {
      stopListening();
      started.stop();
    };
  }, [workspace]);

  const syncNow = useCallback(() => pacer.current?.wake(), []);
  const data = useMemo(() => ({ runtime, workspace, syncNow }), [runtime, workspace, syncNow]);
  return (
    <DataContext value={data}>
      {workspace && <FreshNames />}
      {children}
    </DataContext>
  );
}

function FreshNames(): null {
  useAll(peopleResource, {});
  useAll(departmentResource, {});
  return null;
}
