import { completionBlockers } from '@hqms/domain/audits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Dock, IconButton, useFloatingGap } from '../../../components';
import { itemResource, useActionsOf } from '../../../services/audits';
import { useHeldChildren } from '../../../services/core';
import { size, useLayout } from '../../../theme';
import { useRound, useView } from '../state/context';

/** Apart from the screen's own dock, so that its count does not redraw the whole screen. */
export function RoundDock(): ReactElement {
  const { t } = useTranslation();
  const { auditId } = useRound().controller;
  const { isPhone } = useLayout();
  const bottom = useFloatingGap();
  const wasRefused = useView((view) => view.showsBlockers);
  const { pending, withoutAction } = completionBlockers(
    useHeldChildren(itemResource, auditId),
    useActionsOf(auditId),
  );
  const reasons = [
    pending.length > 0 && t('round.finish.pending', { count: pending.length }),
    withoutAction.length > 0 && t('round.finish.withoutAction', { count: withoutAction.length }),
  ]
    .filter(Boolean)
    .join(' · ');

  function note(): string | null {
    if (reasons !== '' && wasRefused) return t('round.finish.blocked', { reasons });
    return isPhone ? null : reasons || t('round.finish.ready');
  }

  return (
    <View style={[styles.dock, { bottom }]}>
      <Dock note={note()}>
        <Buttons hasPending={reasons !== ''} />
      </Dock>
    </View>
  );
}

const Buttons = memo(function Buttons({ hasPending }: { hasPending: boolean }): ReactElement {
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
});

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0 },
  undo: { width: size.control, height: size.control },
});
