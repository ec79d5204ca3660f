import { answeredIn, scoreOf, totalOf } from '@hqms/domain/audits';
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
  Text,
  useFormat,
} from '../../../components';
import { scoreTone, space, useLayout } from '../../../theme';
import { useRound, useView } from '../state/context';
import { useProgress, useSectionName } from '../state/progress';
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
  const { t } = useTranslation();
  const format = useFormat();
  const { controller, isScored } = useRound();
  const { tally } = useProgress(controller.auditId);
  const [answered, total, score] = [answeredIn(tally), totalOf(tally), scoreOf(tally)];
  return (
    <Stack gap={space.xs}>
      <Inline spread>
        <Text variant="label">{t('round.progress.answeredOf', { answered, total })}</Text>
        {score !== null && (
          <Text variant="label" tone={scoreTone(score)}>
            {isScored ? format.score(score) : t('round.progress.scoreSoFar', { score: format.score(score) })}
          </Text>
        )}
      </Inline>
      <ProgressBar value={answered / total} tone="progress" />
    </Stack>
  );
}

function SectionPicker(): ReactElement | null {
  const { t } = useTranslation();
  const { controller } = useRound();
  const { sections } = useProgress(controller.auditId);
  const nameOf = useSectionName(sections.size);
  const current = useView((view) => view.section);
  if (sections.size < 2) return null;
  const options = Array.from(sections, ([section, tally]) => ({
    value: section,
    label: `${nameOf(section)} ${answeredIn(tally)}/${totalOf(tally)}`,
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
