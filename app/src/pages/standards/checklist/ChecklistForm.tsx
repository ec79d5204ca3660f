import type { Id } from '@hqms/domain/records';
import { newChecklistSchema, unlinked, type Checklist } from '@hqms/domain/standards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, confirm, FormScreen, PickerField, TextField, toast, useForm } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useStandards, useStandardWrites } from '../../../services/standards';
import { standardOptions } from '../parts/standardOptions';
import { QuestionsEditor } from '../questions/QuestionsEditor';

interface ChecklistFormProps {
  /** The one being edited. */
  checklist?: Checklist;
  /** What a new one begins with. */
  start?: Partial<Pick<Checklist, 'title' | 'standardId' | 'questions'>>;
}

export function ChecklistForm({ checklist, start }: ChecklistFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useStandardWrites();
  const { items: standards, loading } = useStandards();
  const [opened] = useState(checklist);
  const first = opened ?? start;
  const only = standards.length === 1 ? standards[0] : undefined;
  const form = useForm({
    schema: newChecklistSchema,
    initialValues: {
      title: first?.title ?? '',
      standardId: first?.standardId ?? only?.id ?? null,
      questions: first?.questions ?? [],
    },
    onSubmit: async (input) => {
      const saved = await (opened ? writes.editChecklist(opened, input) : writes.createChecklist(input));
      toast(t('common.saved'));
      if (opened) navigation.goBack();
      else navigation.replace('Checklist', { id: saved.id });
    },
  });
  const { standardId, questions } = form.values;

  async function changeStandard(chosen: Id): Promise<void> {
    if (chosen === standardId) return;
    const mayChange =
      questions.every(({ clauseId }) => clauseId === null) ||
      (await confirm({
        title: t('standards.detail.changeStandard'),
        message: t('standards.detail.changeStandardHint'),
        confirmLabel: t('standards.detail.change'),
      }));
    if (mayChange) form.set({ standardId: chosen, questions: unlinked(questions) });
  }

  return (
    <FormScreen
      title={t(opened ? 'standards.detail.editChecklist' : 'standards.list.newChecklist')}
      subtitle={opened && t('standards.edit.auditsKeep')}
      form={form}
      scroll={false}
    >
      <QuestionsEditor
        questions={questions}
        onChange={(next) => form.set({ questions: next })}
        error={form.errorAt('questions')}
        standard={standards.find(({ id }) => id === standardId)}
        header={
          <Card>
            <TextField label={t('standards.fields.title')} {...form.field('title')} />
            <PickerField
              label={t('standards.standard')}
              hint={standards.length === 0 && !loading ? t('standards.import.needsStandard') : undefined}
              options={standardOptions(standards)}
              {...form.field('standardId')}
              onChange={(chosen) => void changeStandard(chosen)}
            />
          </Card>
        }
      />
    </FormScreen>
  );
}
