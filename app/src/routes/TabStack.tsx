import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { RouteParams } from '../navigation';
import { ROUTES } from './registry';
import { RoutedScreen } from './RoutedScreen';
import type { TabName } from './types';

const Stack = createNativeStackNavigator<RouteParams>();

export const IN_PAGE_TITLES = { headerShown: false };

/** Time for a tab that was drawn unseen to measure its lists and charts. */
const MEASURING_MS = 300;

const SCREENS = Array.from(ROUTES.keys(), (name) => (
  <Stack.Screen key={name} name={name} component={RoutedScreen} />
));

/** Every tab can show every screen, so following a link never loses the user's place. */
const Screens = memo(function Screens({ tab }: { tab: TabName }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={tab} screenOptions={IN_PAGE_TITLES}>
      {SCREENS}
    </Stack.Navigator>
  );
});

export function TabStack({ tab }: { tab: TabName }): ReactElement {
  const isFocused = useIsFocused();
  // Unseen, it is drawn in the background, where a tap can interrupt it.
  const isDrawn = useDeferredValue(true, isFocused) || isFocused;
  const [isMeasured, setMeasured] = useState(false);
  useEffect(() => {
    if (!isDrawn) return;
    const timer = setTimeout(() => setMeasured(true), MEASURING_MS);
    return () => clearTimeout(timer);
  }, [isDrawn]);

  const unseen = isMeasured ? browser.resting : browser.measuring;
  return (
    <View style={[styles.tab, Platform.OS === 'web' && [browser.tab, !isFocused && unseen]]}>
      {isDrawn && <Screens tab={tab} />}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });

const SKIPPED: object = { contentVisibility: 'hidden' };

// A device takes the other tabs off the screen. A browser would go on painting them, and let Tab reach them.
const browser = StyleSheet.create({
  // Inherited from the navigator, this would restyle every element at each change of tab.
  tab: { pointerEvents: 'auto' },
  measuring: { opacity: 0 },
  resting: SKIPPED,
});
