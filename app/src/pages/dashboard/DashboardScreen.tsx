import { mayListAudits, mayRunAudits } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Screen, useFormat } from '../../components';
import { useAppNavigation, useCanOpen } from '../../navigation';
import { useActor, useOrganisation, useSession } from '../../services/core';
import { space, useLayout } from '../../theme';
import { TrendCard } from '../insights/TrendCard';
import { Figures } from './figures/Figures';
import { NothingYet, useHasNothing } from './NothingYet';
import { MyWork } from './work/MyWork';

function partOfDay(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const { isPhone, isWide } = useLayout();
  const actor = useActor();
  const organisation = useOrganisation();
  const { me } = useSession();
  const hasNothing = useHasNothing();
  // On a phone the figures would push the work, which is all that most people come for, out of view.
  const workComesFirst = isPhone && !mayRunAudits(actor) && !hasNothing;

  return (
    <Screen
      title={t(`dashboard.greeting.${partOfDay(format.time(new Date().toISOString()))}`)}
      subtitle={`${t(`common.roles.${actor.role}`)} · ${organisation.name}`}
      leading={!isPhone && <Avatar name={me?.displayName ?? ''} size={52} />}
      mainAction={
        canOpen('AuditEditor') && {
          label: t('dashboard.planAudit'),
          icon: 'add',
          onPress: () => navigation.navigate('AuditEditor'),
        }
      }
    >
      {!workComesFirst && <Figures />}
      {hasNothing ? (
        <NothingYet />
      ) : (
        <View style={[styles.cards, isWide && styles.beside]}>
          <MyWork style={isWide && styles.work} />
          {workComesFirst && <Figures />}
          {mayListAudits(actor) && <TrendCard style={isWide && styles.trend} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.gap },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  work: { flex: 4 },
  trend: { flex: 3 },
});
