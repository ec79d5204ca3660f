import { checkedQuestion, quizQuestionSchema, TRAINING_LIMITS } from '@hqms/domain/training';
import type { QuizQuestion } from '@hqms/domain/training';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, FormDialog, IconButton, TextField, useForm } from '../../../components';

const WIDTH = 560;

const letterOf = (index: number): string => String.fromCharCode('A'.charCodeAt(0) + index);

/** Where the correct option stands once the one at `removed` is gone. */
function correctAfter(removed: number, correct: number | null): number | null {
  if (correct === null || correct === removed) return null;
  return correct > removed ? correct - 1 : correct;
}

interface QuestionDialogProps {
  number: number;
  /** Undefined for a new one. */
  question: QuizQuestion | undefined;
  onSave: (question: QuizQuestion) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function QuestionDialog(props: QuestionDialogProps): ReactElement {
  const { number, onSave, onRemove, onClose } = props;
  const { t } = useTranslation();
  const [question] = useState(props.question);
  const form = useForm({
    schema: quizQuestionSchema,
    initialValues: {
      text: question?.text ?? '',
      options: question?.options ?? ['', ''],
      correctIndex: question?.correctIndex ?? null,
    },
    onSubmit: (input) => onSave(checkedQuestion(input)),
  });
  const { options, correctIndex } = form.values;

  const removeOption = (removed: number): void =>
    form.set({
      options: options.filter((_, index) => index !== removed),
      correctIndex: correctAfter(removed, correctIndex),
    });
  function removeQuestion(): void {
    onRemove();
    onClose();
  }

  return (
    <FormDialog
      form={form}
      title={t('training.question.numbered', { number })}
      width={WIDTH}
      submitLabel={t(question ? 'common.done' : 'common.add')}
      onClose={onClose}
    >
      <TextField label={t('training.question.text')} multiline lines={2} {...form.field('text')} />
      {options.map((option, index) => (
        <TextField
          key={index}
          label={t('training.question.option', { letter: letterOf(index) })}
          value={option}
          error={form.errorAt(`options[${index}]`)}
          onChange={(typed) => form.set({ options: options.map((old, at) => (at === index ? typed : old)) })}
          trailing={
            options.length > TRAINING_LIMITS.optionsMin && (
              <IconButton
                icon="trash"
                variant="quiet"
                label={t('training.question.removeOption', { letter: letterOf(index) })}
                onPress={() => removeOption(index)}
              />
            )
          }
        />
      ))}
      {options.length < TRAINING_LIMITS.optionsMax && (
        <Button
          label={t('training.question.addOption')}
          icon="add"
          variant="secondary"
          onPress={() => form.set({ options: [...options, ''] })}
        />
      )}
      <ChoiceField
        label={t('training.question.correct')}
        options={options.map((_, index) => ({ value: index, label: letterOf(index) }))}
        {...form.field('correctIndex')}
      />
      {question && (
        <Button
          label={t('training.question.remove')}
          icon="trash"
          variant="danger"
          onPress={removeQuestion}
        />
      )}
    </FormDialog>
  );
}
