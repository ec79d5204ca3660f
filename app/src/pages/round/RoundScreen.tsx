import type { Id } from '@hqms/domain/records';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, LoadedScreen, Screen, useFormat } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import { useAuditRecord, type WholeAudit } from '../../services/audits';
import { useDepartments } from '../../services/core';
import { space, useLayout } from '../../theme';
import { RoundDock } from './finish/RoundDock';
import { Checklist } from './list/Checklist';
import { PendingOnly } from './progress/PendingOnly';
import { ProgressStrip } from './progress/ProgressStrip';
import { Rail, RAIL_WIDTH } from './progress/Rail';
import { RoundDialogs } from './RoundDialogs';
import { RoundContext, useRound } from './state/context';
import { useRoundOf } from './state/useRoundOf';

/** The narrowest list in which a question still has room beside its answers. */
const ROOMY_LIST = 690;

/** An audit's checklist: answered while it is in progress, and read afterwards. */
export function RoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, itemId } = useParams<'Round'>();
  return (
    <LoadedScreen read={useAuditRecord(id)} title={t('round.checklist')}>
      {(audit) =>
        audit.startedAt ? <Started audit={audit} itemId={itemId} /> : <NotStarted audit={audit} />
      }
    </LoadedScreen>
  );
}

function Started({ audit, itemId }: { audit: WholeAudit; itemId: Id | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, isPhone, width, gutter } = useLayout();
  const listWidth = width - 2 * gutter - (isWide ? RAIL_WIDTH + space.card : 0);
  const round = useRoundOf(audit, itemId, listWidth >= ROOMY_LIST);
  const subtitle = [
    useDepartments().nameOf(audit.departmentId),
    audit.standardCode,
    round.isLive &&
      !isPhone &&
      audit.startedAt &&
      t('round.started', { when: format.instant(audit.startedAt) }),
    !round.isLive && `${t(`audits.status.${audit.status}`)}, ${t('round.readOnly')}`,
  ];
  return (
    <RoundContext value={round}>
      <Screen
        title={audit.title}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        actions={isWide && round.isLive && <PendingOnly />}
        toolbar={!isWide && <ProgressStrip />}
        scroll={false}
      >
        <Columns isWide={isWide} />
      </Screen>
      <RoundDialogs audit={audit} />
    </RoundContext>
  );
}

const Columns = memo(function Columns({ isWide }: { isWide: boolean }): ReactElement {
  const { isLive } = useRound();
  return (
    <View style={styles.columns}>
      {isWide && <Rail />}
      <View style={styles.list}>
        <Checklist />
        {isLive && <RoundDock />}
      </View>
    </View>
  );
});

function NotStarted({ audit }: { audit: WholeAudit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={audit.title}>
      <EmptyState icon="checklist" title={t('round.notStarted')} hint={t('round.notStartedHint')}>
        <Button label={t('round.openAudit')} onPress={() => navigation.popTo('Audit', { id: audit.id })} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.card },
  list: { flex: 1, minWidth: 0 },
});
