import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStrandedPhotos } from '../components';
import { CanOpenContext, type RouteName } from '../navigation';
import { ConflictDialog } from '../pages/sync/ConflictDialog';
import { useActor } from '../services/core';
import { navigationTheme } from '../theme/libraries';
import { linkingFor } from './linking';
import { mayOpen, stackName, tabsOf } from './registry';
import { TabBar } from './tabBar/TabBar';
import { IN_PAGE_TITLES, TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

/** The app as a signed-in member sees it. */
export function Workspace(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const canOpen = useCallback((name: RouteName) => mayOpen(actor, name), [actor]);
  const tabs = useMemo(() => tabsOf(actor), [actor]);
  const linking = useMemo(() => linkingFor(tabs), [tabs]);
  useStrandedPhotos();

  return (
    <CanOpenContext value={canOpen}>
      <NavigationContainer
        theme={navigationTheme}
        linking={linking}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Tabs.Navigator screenOptions={IN_PAGE_TITLES} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
          {tabs.map((tab) => (
            <Tabs.Screen key={tab} name={stackName(tab)}>
              {() => <TabStack tab={tab} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
        <ConflictDialog />
      </NavigationContainer>
    </CanOpenContext>
  );
}
