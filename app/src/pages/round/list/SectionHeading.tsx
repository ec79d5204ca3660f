import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Inline, SectionLabel, toast } from '../../../components';
import { size, space } from '../../../theme';
import { useRound } from '../state/context';
import type { Section } from '../state/outline';
import { LATE, useProgress, useSectionName } from '../state/progress';

/** There is no such button for Compliant: it would record checks that nobody made. */
export function SectionHeading({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const [count, hasPending] = useProgress(
    ({ sections }) => [sections.size, Boolean(sections.get(section)?.pending)] as const,
    [section],
    LATE,
  );
  const name = useSectionName(count)(section);
  const { controller, isLive } = useRound();
  const markRest = (): void =>
    void controller
      .markRestNa(section)
      .then((count) => toast(t('round.markedNa', { count })))
      .catch(controller.report);
  return (
    <Inline spread style={styles.heading}>
      <SectionLabel numberOfLines={2} style={styles.name}>
        {name}
      </SectionLabel>
      {isLive && hasPending && (
        <Chip
          label={t('round.restNa')}
          aria-label={t('round.restNaOf', { section: name })}
          onPress={markRest}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, marginBottom: 10, paddingLeft: space.xs },
  name: { flex: 1 },
});
