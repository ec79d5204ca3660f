import {
  clausesFrom,
  itemsWithUnknownRef,
  mayManageStandards,
  newChecklistSchema,
  newStandardSchema,
  questionsFrom,
  type Standard,
} from '@hqms/domain/standards';
import { field } from '@hqms/domain/validation';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, TextField, toast, useForm } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useWorkspace } from '../../../services/core';
import { useStandardWrites } from '../../../services/standards';
import { standardOptions } from '../parts/standardOptions';
import { codeFrom, likelyStandard, titleFrom } from './defaults';
import { MissingClauses } from './MissingClauses';
import { ReviewStep, type ReviewProps } from './ReviewStep';

const schema = newChecklistSchema
  .concat(newStandardSchema.pick(['code']).partial())
  .shape({ addsMissing: field.flag() });

export function ChecklistImport({
  standards,
  ...props
}: ReviewProps & { standards: Standard[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useStandardWrites();
  const { newId } = useWorkspace();
  const mayAddClauses = mayManageStandards(useActor());
  const { source, items, preview } = props.review;
  const [newStandardId] = useState(newId);
  const [proposedId] = useState(() => {
    const only = standards.length === 1 ? standards[0]?.id : undefined;
    return likelyStandard(items, standards)?.id ?? (mayAddClauses ? newStandardId : only) ?? null;
  });

  const form = useForm({
    schema,
    initialValues: {
      title: titleFrom(source.name),
      standardId: proposedId,
      code: codeFrom(source.name),
      addsMissing: false,
    },
    toInput: (values) => ({ ...values, code: values.standardId === newStandardId ? values.code : undefined }),
    onSubmit: async ({ title, standardId, code, addsMissing }) => {
      const known = standards.find(({ id }) => id === standardId)?.clauses ?? [];
      const missing =
        code !== undefined || addsMissing ? clausesFrom(itemsWithUnknownRef(items, known), newId) : [];
      const questions = questionsFrom(items, [...known, ...missing], preview.links);
      const target =
        code === undefined ? { id: standardId, missing } : { create: { code, title, clauses: missing } };
      const { id } = await writes.importChecklist({ title, questions }, target);
      toast(t('standards.import.done'));
      navigation.replace('Checklist', { id });
    },
  });
  const standard = standards.find(({ id }) => id === form.values.standardId);
  const unknown = useMemo(
    () => (standard ? itemsWithUnknownRef(items, standard.clauses) : []),
    [items, standard],
  );
  const newOption = mayAddClauses ? [{ value: newStandardId, label: t('standards.import.newStandard') }] : [];
  const options = [...newOption, ...standardOptions(standards)];

  return (
    <ReviewStep
      {...props}
      form={form}
      whyNot={options.length === 0 ? t('standards.import.needsStandard') : null}
    >
      <TextField label={t('standards.fields.title')} {...form.field('title')} />
      <PickerField label={t('standards.standard')} options={options} {...form.field('standardId')} />
      {form.values.standardId === newStandardId && (
        <TextField label={t('standards.import.standardCode')} autoCorrect={false} {...form.field('code')} />
      )}
      {unknown.length > 0 && (
        <MissingClauses items={unknown} adding={mayAddClauses ? form.field('addsMissing') : null} />
      )}
    </ReviewStep>
  );
}
