import { scoreOf } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, Ring, useBottomClearance, useFormat } from '../../../components';
import { hasShortcuts } from '../../../device/shortcuts';
import { scoreTone, space } from '../../../theme';
import { useRound } from '../state/context';
import { countsIn, fractionOf, LATE, useProgress } from '../state/progress';
import { KeyHints } from './KeyHints';
import { SectionRail } from './SectionRail';

export const RAIL_WIDTH = 264;
const RING_SIZE = 112;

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

/** The figures change with the tap. The arcs cost more to draw, and follow a moment later. */
function Rings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isScored } = useRound();
  const drawn = useProgress(({ tally }) => tally, [], LATE);
  const [answered, total] = countsIn(drawn);
  const score = scoreOf(drawn);
  return (
    <>
      <Ring
        value={answered / total}
        label={fractionOf(drawn)}
        caption={t('round.progress.answered')}
        tone="progress"
        size={RING_SIZE}
      >
        <Answered />
      </Ring>
      <Ring
        value={(score ?? 0) / 100}
        label={format.score(score)}
        caption={t(isScored ? 'round.progress.score' : 'round.progress.soFar')}
        tone={scoreTone(score)}
        size={RING_SIZE}
      >
        <Score format={format.score} />
      </Ring>
    </>
  );
}

function Answered(): string {
  return useProgress(({ tally }) => fractionOf(tally));
}

function Score({ format }: { format: (score: number | null) => string }): string {
  return format(useProgress(({ tally }) => scoreOf(tally)));
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, flexGrow: 0, flexShrink: 0 },
  column: { gap: space.gap },
  rings: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 0 },
});
