import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';

/** The pause before each tab, in which the one before it is drawn and a tap finds the app free. */
const PAUSE_MS = 500;

/**
 * Draws the other tabs unseen, one at a time, so that a first visit is as quick as a return. They draw what
 * the device holds and ask for nothing. It waits while a record, a form or a round is open.
 */
export function useWarmTabs({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  const [visited] = useState(() => new Set<string>());
  const current = state.routes[state.index];
  if (current) visited.add(current.key);
  const isAtRest = !current?.state?.index;
  const next = state.routes.find(({ key }) => !visited.has(key) && !state.preloadedRouteKeys.includes(key));
  const name = isAtRest ? next?.name : undefined;

  useEffect(() => {
    if (name === undefined) return;
    const timer = setTimeout(() => navigation.preload(name), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [name, navigation, current?.key]);
}
