import type { Membership } from '@hqms/domain/records';
import type { ComponentType } from 'react';
import type { RouteName, RouteParams } from '../navigation';

export const TAB_NAMES = [
  'Dashboard',
  'Audits',
  'Documents',
  'Training',
  'Complaints',
  'Maintenance',
  'More',
] as const satisfies RouteName[];
export type TabName = (typeof TAB_NAMES)[number];

export interface ScreenRoute<Params = Record<string, unknown>> {
  /** It reads its params with `useParams`. */
  component: ComponentType;
  /** Its link, such as `audits/:id`. Other params travel in the query, as text. */
  path: string;
  /** Reads the params that are not text. */
  parse?: { [Name in keyof Params]?: (text: string) => Params[Name] };
  /** Writes the params that are objects or lists. */
  stringify?: { [Name in keyof Params]?: (value: Params[Name]) => string };
  /** The domain's rule for who may open it. Others see "Access denied", and no tab or More row for it. */
  allowed?: (actor: Membership) => boolean;
  /** For forms and checklist rounds. */
  hidesTabBar?: boolean;
  /** For a tab's first screen: a hook that gives the count on the tab. */
  useBadge?: () => number | undefined;
}

export interface AreaRoutes {
  /** The tab in which links to these screens open, for those who have it. */
  tab: TabName;
  /** A screen named like a tab or a More row makes that tab or row appear. */
  screens: { [Name in RouteName]?: ScreenRoute<NonNullable<RouteParams[Name]>> };
}

export const parseFlag = (text: string): boolean => text === 'true';
