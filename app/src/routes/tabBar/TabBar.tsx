import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFloatingGap } from '../../components';
import type { RouteName } from '../../navigation';
import { colors, radius, shadows, size, space, useLayout } from '../../theme';
import { ROUTES, stackName } from '../registry';
import type { TabName } from '../types';
import { useWarmTabs } from '../useWarmTabs';
import { TabButton } from './TabButton';

const LABELLED_FROM = 720;
const LABELLED_WIDTH = 104;
const ROUND_WIDTH = size.tabBar - 2 * space.xs;

/** A floating pill of tabs, with More in a round button beside it. */
export function TabBar({
  state,
  navigation,
  tabs,
}: BottomTabBarProps & { tabs: readonly TabName[] }): ReactElement | null {
  const bottom = useFloatingGap();
  const showsLabels = useLayout().width >= LABELLED_FROM;
  useWarmTabs({ state, navigation });
  const press = useCallback(
    (tab: TabName) => {
      const { routes, index } = navigation.getState();
      const route = routes.find(({ name }) => name === stackName(tab));
      // The stack hears this, and returns to its first screen if its tab is already showing.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (route !== routes[index]) navigation.navigate(stackName(tab));
    },
    [navigation],
  );
  if (ROUTES.get(findFocusedRoute(state)?.name as RouteName)?.hidesTabBar) return null;

  function button(tab: TabName): ReactElement {
    const selected = state.routes[state.index]?.name === stackName(tab);
    const width = showsLabels && tab !== 'More' ? LABELLED_WIDTH : ROUND_WIDTH;
    return (
      <TabButton
        key={tab}
        tab={tab}
        selected={selected}
        showsLabel={showsLabels}
        width={width}
        onPress={press}
      />
    );
  }

  const inPill = tabs.filter((tab) => tab !== 'More');
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {inPill.length > 0 && <View style={[styles.float, styles.pill]}>{inPill.map(button)}</View>}
      <View style={styles.float}>{button('More')}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.gap,
    right: space.gap,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  float: {
    flexDirection: 'row',
    height: size.tabBar,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  pill: { flexShrink: 1 },
});
