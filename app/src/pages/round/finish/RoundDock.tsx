import type { CorrectiveAction } from '@hqms/domain/actions';
import { completionBlockers, type AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dock, IconButton, Island, useFloatingGap } from '../../../components';
import { useOfParts } from '../../../services/audits';
import { size, useLayout } from '../../../theme';
import { useRound, useView } from '../state/context';
import { LATE } from '../state/progress';

type Blockers = [pending: number, withoutAction: number];

function countBlockers(items: readonly AuditItem[], actions: readonly CorrectiveAction[]): Blockers {
  const { pending, withoutAction } = completionBlockers(items, actions);
  return [pending.length, withoutAction.length];
}

/** Apart from the screen's own dock, so that its count does not redraw the whole screen. */
export function RoundDock(): ReactElement {
  const { auditId } = useRound().controller;
  const { isPhone } = useLayout();
  const bottom = useFloatingGap();
  const wasRefused = useView((view) => view.showsBlockers);
  const hasPending = useOfParts(auditId, (...parts) => countBlockers(...parts).some(Boolean), [], LATE);
  const hasNote = !isPhone || (wasRefused && hasPending);
  return (
    <Island style={[styles.dock, { bottom }]}>
      <Dock note={hasNote && <Note wasRefused={wasRefused} />}>
        <Buttons hasPending={hasPending} />
      </Dock>
    </Island>
  );
}

function Note({ wasRefused }: { wasRefused: boolean }): string {
  const { t } = useTranslation();
  const [pending, withoutAction] = useOfParts(useRound().controller.auditId, countBlockers);
  const reasons = [
    pending > 0 && t('round.finish.pending', { count: pending }),
    withoutAction > 0 && t('round.finish.withoutAction', { count: withoutAction }),
  ]
    .filter(Boolean)
    .join(' · ');
  if (reasons === '') return t('round.finish.ready');
  return wasRefused ? t('round.finish.blocked', { reasons }) : reasons;
}

function Buttons({ hasPending }: { hasPending: boolean }): ReactElement {
  const { t } = useTranslation();
  const { controller } = useRound();
  const canUndo = useView((view) => view.steps.length > 0);
  return (
    <>
      <IconButton
        icon="undo"
        label={t('round.undo')}
        disabled={!canUndo}
        onPress={() => void controller.undo().catch(controller.report)}
        style={styles.undo}
      />
      <Button
        label={t('round.nextPending')}
        variant="secondary"
        disabledReason={hasPending ? null : t('round.nothingPending')}
        hideReason
        onPress={() => controller.nextPending()}
      />
      <Button
        label={t('round.finish.complete')}
        variant="accent"
        onPress={() => controller.askToComplete()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dock: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  undo: { width: size.control, height: size.control },
});
