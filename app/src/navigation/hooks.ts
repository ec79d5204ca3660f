import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';
import type { RouteName, RouteParams } from './params';

export type AppNavigation<Name extends RouteName = RouteName> = NativeStackNavigationProp<RouteParams, Name>;

/** Any screen can open any other. It opens within the current tab, so Back returns to where the user was. */
export const useAppNavigation = <Name extends RouteName = RouteName>(): AppNavigation<Name> =>
  useNavigation<AppNavigation<Name>>();

/** The params of the screen that is being drawn: `useParams<'Audit'>().id`. */
export const useParams = <Name extends RouteName>(): RouteParams[Name] =>
  useRoute<RouteProp<RouteParams, Name>>().params as RouteParams[Name];

export const CanOpenContext = createContext<(name: RouteName) => boolean>(() => true);

/** Whether this user's role may open a screen, for hiding a link to it. */
export const useCanOpen = (): ((name: RouteName) => boolean) => useContext(CanOpenContext);

/** Where a screen stands in the navigators. */
export interface Placement {
  /** Null on a tab's first screen. */
  goBack: (() => void) | null;
  hasTabBar: boolean;
}

export const PlacementContext = createContext<Placement>({ goBack: null, hasTabBar: false });

export const usePlacement = (): Placement => useContext(PlacementContext);
