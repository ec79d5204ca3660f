import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessDenied, Screen } from '../components';
import { PlacementContext, useCanOpen, type RouteName, type RouteParams } from '../navigation';
import { WhileShown } from '../services/core';
import { CrashBoundary } from './CrashBoundary';
import { ROUTES } from './registry';

/** What every screen is drawn in: its guard, and its place in the navigators. */
export function RoutedScreen({ route, navigation }: NativeStackScreenProps<RouteParams>): ReactElement {
  const { t } = useTranslation();
  const name = route.name as RouteName;
  const isAllowed = useCanOpen()(name);
  const isFocused = useIsFocused();
  const definition = ROUTES.get(name);
  const [isFirst] = useState(() => navigation.getState().routes[0]?.key === route.key);
  const placement = useMemo(
    () => ({ goBack: isFirst ? null : () => navigation.goBack(), hasTabBar: !definition?.hidesTabBar }),
    [isFirst, navigation, definition],
  );
  // The same element, so that being covered or shown does not redraw the screen.
  const screen = useMemo(() => definition && <definition.component />, [definition]);
  // A screen that is handed another record starts afresh.
  const { id } = (route.params ?? {}) as { id?: string };

  return (
    <PlacementContext value={placement}>
      <WhileShown isShown={isFocused}>
        <CrashBoundary key={isFirst ? undefined : id}>
          {isAllowed && screen ? (
            screen
          ) : (
            <Screen title={t('common.appName')}>
              <AccessDenied />
            </Screen>
          )}
        </CrashBoundary>
      </WhileShown>
    </PlacementContext>
  );
}
