import { answeredIn, totalOf } from '@hqms/domain/audits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Pressable, Inline, Text, ProgressBar } from '../../../components';
import { colors, radius, size, space } from '../../../theme';
import { useRound, useView } from '../state/context';
import type { Section } from '../state/outline';
import { useProgress, useSectionName } from '../state/progress';

/** Each section's progress. A tap goes to it. */
export function SectionRail(): ReactElement | null {
  const { t } = useTranslation();
  const { sections } = useProgress(useRound().controller.auditId);
  const nameOf = useSectionName(sections.size);
  const current = useView((view) => view.section);
  if (sections.size < 2) return null;
  return (
    <Card role="navigation" aria-label={t('round.progress.sections')} gap={2} style={styles.card}>
      {Array.from(sections, ([section, tally]) => (
        <SectionButton
          key={section ?? ''}
          section={section}
          name={nameOf(section)}
          answered={answeredIn(tally)}
          total={totalOf(tally)}
          isCurrent={section === current}
        />
      ))}
    </Card>
  );
}

interface SectionButtonProps {
  section: Section;
  name: string;
  answered: number;
  total: number;
  isCurrent: boolean;
}

const SectionButton = memo(function SectionButton(props: SectionButtonProps): ReactElement {
  const { section, name, answered, total, isCurrent } = props;
  const { t } = useTranslation();
  const { controller } = useRound();
  return (
    <Pressable
      aria-label={t('round.progress.sectionName', { section: name, answered, total })}
      onPress={() => controller.revealSection(section)}
      style={[styles.section, isCurrent && styles.current]}
    >
      <Inline spread>
        <Text variant="label" color={colors.text} numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption">{`${answered}/${total}`}</Text>
      </Inline>
      <ProgressBar value={answered / total} tone={answered === total ? 'good' : 'accent'} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.sm },
  section: {
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.gap,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  current: { backgroundColor: colors.accentWash },
  name: { flexShrink: 1 },
});
