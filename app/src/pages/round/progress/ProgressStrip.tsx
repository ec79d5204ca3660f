import { scoreOf } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  Inline,
  PickerChip,
  ProgressBar,
  Stack,
  RowText,
  useFormat,
} from '../../../components';
import { scoreTone, space, useLayout } from '../../../theme';
import { useRound, useView } from '../state/context';
import { countsIn, fractionOf, LATE, useProgress, useSectionName } from '../state/progress';
import { PendingOnly } from './PendingOnly';

/** Stands in for the rail where there is no room beside the checklist. */
export function ProgressStrip(): ReactElement {
  const { t } = useTranslation();
  const { controller, isLive } = useRound();
  const Adder = useLayout().isPhone ? IconButton : Button;
  return (
    <Stack gap={space.sm}>
      <Figures />
      <Inline>
        <View style={styles.sections}>
          <SectionPicker />
        </View>
        {isLive && <PendingOnly />}
        {isLive && (
          <Adder
            label={t('round.addFinding.open')}
            icon="add"
            variant="secondary"
            compact
            onPress={() => controller.view.set({ dialog: { kind: 'addFinding' } })}
          />
        )}
      </Inline>
    </Stack>
  );
}

function Figures(): ReactElement {
  const [answered, total] = useProgress(({ tally }) => countsIn(tally), [], LATE);
  return (
    <Stack gap={space.xs}>
      <Inline spread>
        <RowText variant="label">
          <Answered />
        </RowText>
        <Score />
      </Inline>
      <ProgressBar value={answered / total} tone="progress" />
    </Stack>
  );
}

function Answered(): string {
  const [answered, total] = useProgress(({ tally }) => countsIn(tally));
  return useTranslation().t('round.progress.answeredOf', { answered, total });
}

function Score(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { isScored } = useRound();
  const score = useProgress(({ tally }) => scoreOf(tally));
  if (score === null) return null;
  return (
    <RowText variant="label" tone={scoreTone(score)}>
      {isScored ? format.score(score) : t('round.progress.scoreSoFar', { score: format.score(score) })}
    </RowText>
  );
}

function SectionPicker(): ReactElement | null {
  const { t } = useTranslation();
  const { controller } = useRound();
  const sections = useProgress((progress) => progress.sections, [], LATE);
  const nameOf = useSectionName(sections.size);
  const current = useView((view) => view.section);
  if (sections.size < 2) return null;
  const options = Array.from(sections, ([section, tally]) => ({
    value: section,
    label: `${nameOf(section)} ${fractionOf(tally)}`,
  }));
  return (
    <PickerChip
      label={t('round.progress.section')}
      options={options}
      value={current === undefined ? (options[0]?.value ?? null) : current}
      onChange={(section) => controller.revealSection(section)}
    />
  );
}

const styles = StyleSheet.create({ sections: { flex: 1, minWidth: 0, flexDirection: 'row' } });
