import type { Membership } from '@hqms/domain/records';
import type { RouteName } from '../navigation';
import { AREAS } from './areas';
import { TAB_NAMES, type ScreenRoute, type TabName } from './types';

export type PlacedRoute = ScreenRoute & { tab: TabName };

export const ROUTES = new Map(
  AREAS.flatMap(({ tab, screens }) =>
    Object.entries(screens).map(
      ([name, route]) => [name as RouteName, { ...route, tab } as PlacedRoute] as const,
    ),
  ),
);

export function mayOpen(actor: Membership, name: RouteName): boolean {
  const route = ROUTES.get(name);
  return route !== undefined && (route.allowed?.(actor) ?? true);
}

export const tabsOf = (actor: Membership): TabName[] => TAB_NAMES.filter((name) => mayOpen(actor, name));

/** A tab's stack is named apart from its first screen, which any stack can open. */
export const stackName = (tab: TabName): string => `${tab}Tab`;
