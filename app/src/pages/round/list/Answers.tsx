import type { Result } from '@hqms/domain/audits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Pressable, Text } from '../../../components';
import { colors, radius, size, tones } from '../../../theme';

const ANSWERS = ['compliant', 'nonCompliant', 'na'] as const;
type Answer = (typeof ANSWERS)[number];

const ICONS: Record<Answer, IconName> = { compliant: 'tick', nonCompliant: 'cross', na: 'minus' };

interface AnswersProps {
  question: string;
  result: Result;
  isTabStop: boolean;
  onAnswer: (result: Result) => void;
}

/** Each answer keeps its width when chosen, so that nothing moves under a finger. */
export function Answers({ question, result, isTabStop, onAnswer }: AnswersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={question} style={styles.answers}>
      {ANSWERS.map((answer) => (
        <AnswerButton
          key={answer}
          answer={answer}
          label={t(`round.results.${answer}`)}
          isChosen={answer === result}
          isTabStop={isTabStop}
          onAnswer={onAnswer}
        />
      ))}
    </View>
  );
}

interface AnswerButtonProps extends Pick<AnswersProps, 'isTabStop' | 'onAnswer'> {
  answer: Answer;
  label: string;
  isChosen: boolean;
}

const AnswerButton = memo(function AnswerButton(props: AnswerButtonProps): ReactElement {
  const { answer, label, isChosen, isTabStop, onAnswer } = props;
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
  answers: { flex: 1, flexDirection: 'row', gap: 6 },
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
