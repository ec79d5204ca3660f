import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Pressable, Inline, Island, RowText, ProgressBar } from '../../../components';
import { colors, radius, size, space } from '../../../theme';
import { useRound, useView } from '../state/context';
import type { Section } from '../state/outline';
import { countsIn, fractionOf, LATE, useProgress, useSectionName, useSections } from '../state/progress';

/** Room for a digit of a count, at the largest that it is drawn. */
const DIGIT_WIDTH = 9;

/** Each section's progress. A tap goes to it. */
export function SectionRail(): ReactElement | null {
  const { t } = useTranslation();
  const sections = useSections();
  const nameOf = useSectionName(sections.length);
  const current = useView((view) => view.section);
  if (sections.length < 2) return null;
  return (
    <Card role="navigation" aria-label={t('round.progress.sections')} gap={2} style={styles.card}>
      {sections.map((section) => (
        <SectionButton
          key={section ?? ''}
          section={section}
          name={nameOf(section)}
          isCurrent={section === current}
        />
      ))}
    </Card>
  );
}

interface SectionButtonProps {
  section: Section;
  name: string;
  isCurrent: boolean;
}

const SectionButton = memo(function SectionButton(props: SectionButtonProps): ReactElement {
  const { section, name, isCurrent } = props;
  const { t } = useTranslation();
  const { controller } = useRound();
  const [answered, total] = useProgress(({ sections }) => countsIn(sections.get(section)), [section], LATE);
  return (
    <Pressable
      aria-label={t('round.progress.sectionName', { section: name, answered, total })}
      onPress={() => controller.revealSection(section)}
      style={[styles.section, isCurrent && styles.current]}
    >
      <Inline spread>
        <RowText variant="label" color={colors.text} numberOfLines={2} style={styles.name}>
          {name}
        </RowText>
        <View style={[styles.count, { width: `${total}/${total}`.length * DIGIT_WIDTH }]}>
          <Island style={styles.digits}>
            <RowText variant="caption" maxFontSizeMultiplier={1.2}>
              <Count section={section} />
            </RowText>
          </Island>
        </View>
      </Inline>
      <ProgressBar value={answered / total} tone={answered === total ? 'good' : 'accent'} />
    </Pressable>
  );
});

function Count({ section }: { section: Section }): string {
  return useProgress(({ sections }) => fractionOf(sections.get(section)), [section]);
}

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
  count: { alignSelf: 'stretch' },
  digits: { alignItems: 'flex-end', justifyContent: 'center' },
  name: { flexShrink: 1 },
});
