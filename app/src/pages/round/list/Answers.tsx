import type { Id } from '@hqms/domain/records';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Pressable, Text } from '../../../components';
import { useAuditItem } from '../../../services/audits';
import { colors, radius, size, tones } from '../../../theme';
import { useRound } from '../state/context';
import { ResultPill } from './ResultPill';

const ANSWERS = ['compliant', 'nonCompliant', 'na'] as const;
type Answer = (typeof ANSWERS)[number];

const ICONS: Record<Answer, IconName> = { compliant: 'tick', nonCompliant: 'cross', na: 'minus' };

interface AnswersProps {
  id: Id;
  isTabStop: boolean;
}

/** Each answer keeps its width when chosen, so that nothing moves under a finger. */
export function Answers({ id, isTabStop }: AnswersProps): ReactElement | null {
  const { controller, isLive, isRoomy } = useRound();
  const item = useAuditItem(id);
  // A tap is about the item as it is drawn. The ref spares the other two buttons a redraw.
  const drawn = useRef(item);
  drawn.current = item;
  const onAnswer = useCallback(
    (answer: Answer) =>
      void (drawn.current && controller.answer(drawn.current, answer).catch(controller.report)),
    [controller],
  );
  if (!item) return null;
  if (!isLive) {
    return (
      <View style={styles.answers}>
        <ResultPill result={item.result} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={item.question} style={[styles.answers, isRoomy && styles.beside]}>
      {ANSWERS.map((answer) => (
        <AnswerButton
          key={answer}
          answer={answer}
          isChosen={answer === item.result}
          isTabStop={isTabStop}
          onAnswer={onAnswer}
        />
      ))}
    </View>
  );
}

interface AnswerButtonProps {
  isTabStop: boolean;
  onAnswer: (answer: Answer) => void;
  answer: Answer;
  isChosen: boolean;
}

const AnswerButton = memo(function AnswerButton(props: AnswerButtonProps): ReactElement {
  const { answer, isChosen, isTabStop, onAnswer } = props;
  const label = useTranslation().t(`round.results.${answer}`);
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      tabIndex={isTabStop ? 0 : -1}
      onPress={() => onAnswer(answer)}
      style={[styles.answer, widths[answer], isChosen && fills[answer]]}
    >
      {isChosen && <Icon name={ICONS[answer]} size={18} color={colors.onPrimary} filled />}
      <Text variant="label" centred style={[styles.label, isChosen && styles.chosen]}>
        {label}
      </Text>
    </Pressable>
  );
});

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
