import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { LINK_BASE } from '../device/browserPage';
import type { RouteName } from '../navigation';
import { ROUTES, stackName } from './registry';
import type { TabName } from './types';

const FLAT = {
  screens: Object.fromEntries(
    Array.from(ROUTES, ([name, { path, parse, stringify }]) => [name, { path, parse, stringify }]),
  ),
} as LinkingOptions<ParamListBase>['config'];

/** A link names one screen. It opens above the first screen of its tab, so that Back has somewhere to go. */
export function linkingFor(tabs: readonly TabName[]): LinkingOptions<ParamListBase> {
  const [home = 'More'] = tabs;
  return {
    prefixes: ['hqms://'],

    getStateFromPath(path) {
      const route = getStateFromPath(path.slice(LINK_BASE.length), FLAT)?.routes[0];
      const wanted = route && ROUTES.get(route.name as RouteName)?.tab;
      if (!wanted) return undefined;
      const tab = tabs.includes(wanted) ? wanted : home;
      const screen = { name: route.name, params: route.params };
      const routes = screen.name === tab ? [screen] : [{ name: tab }, screen];
      return { routes: [{ name: stackName(tab), state: { index: routes.length - 1, routes } }] };
    },

    getPathFromState(state) {
      const focused = findFocusedRoute(state);
      const name = tabs.find((tab) => stackName(tab) === focused?.name) ?? focused?.name ?? home;
      return LINK_BASE + getPathFromState({ routes: [{ name, params: focused?.params }] }, FLAT);
    },
  };
}
