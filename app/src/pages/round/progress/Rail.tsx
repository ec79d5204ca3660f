import { answeredIn, scoreOf, totalOf } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, Card, Ring, useBottomClearance, useFormat } from '../../../components';
import { hasShortcuts } from '../../../device/shortcuts';
import { scoreTone, space } from '../../../theme';
import { useRound } from '../state/context';
import { useProgress } from '../state/progress';
import { KeyHints } from './KeyHints';
import { SectionRail } from './SectionRail';

export const RAIL_WIDTH = 264;
const RING_SIZE = 112;
const ARC_LAG_MS = 80;

/** The column beside the checklist on a wide screen. */
export function Rail(): ReactElement {
  const { t } = useTranslation();
  const { controller, isLive } = useRound();
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView style={styles.rail} contentContainerStyle={[styles.column, { paddingBottom }]}>
      <Card style={styles.rings}>
        <Rings />
      </Card>
      <SectionRail />
      {isLive && (
        <Button
          label={t('round.addFinding.open')}
          icon="add"
          variant="secondary"
          onPress={() => controller.view.set({ dialog: { kind: 'addFinding' } })}
        />
      )}
      {isLive && hasShortcuts() && <KeyHints />}
    </ScrollView>
  );
}

function Rings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { controller, isScored } = useRound();
  const { tally } = useProgress(controller.auditId);
  const score = scoreOf(tally);
  // The figures change with the tap. The arcs cost more to draw, and follow a moment later.
  const [drawn] = useDebounce(tally, ARC_LAG_MS);
  return (
    <>
      <Ring
        value={answeredIn(drawn) / totalOf(drawn)}
        label={`${answeredIn(tally)}/${totalOf(tally)}`}
        caption={t('round.progress.answered')}
        tone="progress"
        size={RING_SIZE}
      />
      <Ring
        value={(scoreOf(drawn) ?? 0) / 100}
        label={format.score(score)}
        caption={t(isScored ? 'round.progress.score' : 'round.progress.soFar')}
        tone={scoreTone(scoreOf(drawn))}
        size={RING_SIZE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, flexGrow: 0, flexShrink: 0 },
  column: { gap: space.gap },
  rings: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 0 },
});
