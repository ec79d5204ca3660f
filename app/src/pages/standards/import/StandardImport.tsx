import { clausesFrom, newStandardSchema } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, TextField, toast, useForm } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useWorkspace } from '../../../services/core';
import { useStandardWrites } from '../../../services/standards';
import { codeFrom, titleFrom } from './defaults';
import { ReviewStep, type ReviewProps } from './ReviewStep';

export function StandardImport(props: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useStandardWrites();
  const { newId } = useWorkspace();
  const { source, items } = props.review;
  const form = useForm({
    schema: newStandardSchema,
    initialValues: { code: codeFrom(source.name), title: titleFrom(source.name) },
    onSubmit: async (input) => {
      const { id } = await writes.createStandard({ ...input, clauses: clausesFrom(items, newId) });
      toast(t('standards.import.done'));
      navigation.replace('Standard', { id });
    },
  });

  return (
    <ReviewStep {...props} form={form}>
      <TextField label={t('standards.fields.code')} autoCorrect={false} {...form.field('code')} />
      <TextField label={t('standards.fields.title')} {...form.field('title')} />
      {items.some(({ section, guidance }) => section ?? guidance) && (
        <Notice message={t('standards.import.clausesOnly')} />
      )}
    </ReviewStep>
  );
}
