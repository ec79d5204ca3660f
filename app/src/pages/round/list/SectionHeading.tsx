import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Inline, SectionLabel, toast } from '../../../components';
import { size, space } from '../../../theme';
import { useRound } from '../state/context';
import type { Section } from '../state/outline';
import { useProgress, useSectionName } from '../state/progress';

export function SectionHeading({ section }: { section: Section }): ReactElement {
  const { sections } = useProgress(useRound().controller.auditId);
  const name = useSectionName(sections.size)(section);
  return <Heading section={section} name={name} hasPending={Boolean(sections.get(section)?.pending)} />;
}

interface HeadingProps {
  section: Section;
  name: string;
  hasPending: boolean;
}

/** There is no such button for Compliant: it would record checks that nobody made. */
const Heading = memo(function Heading({ section, name, hasPending }: HeadingProps): ReactElement {
  const { t } = useTranslation();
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
});

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, marginBottom: 10, paddingLeft: space.xs },
  name: { flex: 1 },
});
