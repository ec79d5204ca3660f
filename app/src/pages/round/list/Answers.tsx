import type { AuditItem } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Pressable, RowText } from '../../../components';
import { useOfItem } from '../../../services/audits';
import { colors, radius, size, tones } from '../../../theme';
import { useRound } from '../state/context';
import { LATE } from '../state/progress';
import { ResultPill } from './ResultPill';

const ANSWERS = ['compliant', 'nonCompliant', 'na'] as const;
type Answer = (typeof ANSWERS)[number];

const ICONS: Record<Answer, IconName> = { compliant: 'tick', nonCompliant: 'cross', na: 'minus' };

interface AnswersProps {
  id: Id;
  question: string;
  isTabStop: boolean;
}

/** Each answer keeps its width when chosen, so that nothing moves under a finger. */
export function Answers({ id, question, isTabStop }: AnswersProps): ReactElement {
  const { t } = useTranslation();
  const { isLive, isRoomy } = useRound();
  if (!isLive) return <GivenAnswer id={id} />;
  return (
    <View role="radiogroup" aria-label={question} style={[styles.answers, isRoomy && styles.beside]}>
      {ANSWERS.map((answer) => (
        <AnswerButton key={answer} {...{ id, answer, isTabStop }} label={t(`round.results.${answer}`)} />
      ))}
    </View>
  );
}

function GivenAnswer({ id }: { id: Id }): ReactElement {
  const result = useOfItem(id, (item) => item.result);
  return <View style={styles.answers}>{result && <ResultPill result={result} />}</View>;
}

interface AnswerButtonProps {
  id: Id;
  answer: Answer;
  label: string;
  isTabStop: boolean;
}

function AnswerButton({ id, answer, label, isTabStop }: AnswerButtonProps): ReactElement {
  const { controller } = useRound();
  const isGiven = (item: AuditItem): boolean => item.result === answer;
  const isChosen = useOfItem(id, isGiven, [answer]) ?? false;
  // The colours need no layout, and show with the tap. The icon comes as the button springs back.
  const hasIcon = useOfItem(id, isGiven, [answer], LATE);
  function choose(): void {
    const item = controller.item(id);
    if (item) controller.answer(item, answer).catch(controller.report);
  }
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      tabIndex={isTabStop ? 0 : -1}
      onPress={choose}
      style={[styles.answer, widths[answer], isChosen && fills[answer]]}
    >
      {isChosen && hasIcon && <Icon name={ICONS[answer]} size={18} color={colors.onPrimary} filled />}
      <RowText variant="label" centred style={[styles.label, isChosen && styles.chosen]}>
        {label}
      </RowText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: 6 },
  beside: { width: 358 },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: size.control,
    paddingHorizontal: 2,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  label: { flexShrink: 1 },
  chosen: { color: colors.onPrimary },
});
const widths = StyleSheet.create({ compliant: { flex: 12 }, nonCompliant: { flex: 15 }, na: { flex: 7.5 } });
const fills = StyleSheet.create({
  compliant: { backgroundColor: tones.good.fill },
  nonCompliant: { backgroundColor: tones.bad.fill },
  na: { backgroundColor: colors.muted },
});
