import { newStandardSchema, type Standard } from '@hqms/domain/standards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, LoadedScreen, TextField, toast, useForm } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useStandard, useStandardWrites } from '../../../services/standards';
import { ClausesEditor } from '../clauses/ClausesEditor';

export function StandardEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useParams<'StandardEditor'>()?.id;
  const read = useStandard(id);
  if (!id) return <StandardForm />;
  return (
    <LoadedScreen read={read} title={t('standards.detail.editStandard')}>
      {(standard) => <StandardForm standard={standard} />}
    </LoadedScreen>
  );
}

function StandardForm({ standard }: { standard?: Standard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useStandardWrites();
  const [opened] = useState(standard);
  const form = useForm({
    schema: newStandardSchema,
    initialValues: { code: opened?.code ?? '', title: opened?.title ?? '', clauses: opened?.clauses ?? [] },
    onSubmit: async (input) => {
      const saved = await (opened ? writes.editStandard(opened, input) : writes.createStandard(input));
      toast(t('common.saved'));
      if (opened) navigation.goBack();
      else navigation.replace('Standard', { id: saved.id });
    },
  });

  return (
    <FormScreen
      title={t(opened ? 'standards.detail.editStandard' : 'standards.list.newStandard')}
      subtitle={opened && t('standards.edit.auditsKeep')}
      form={form}
      scroll={false}
    >
      <ClausesEditor
        {...form.field('clauses')}
        header={
          <Card>
            <TextField
              label={t('standards.fields.code')}
              hint={t('standards.fields.codeHint')}
              autoCorrect={false}
              {...form.field('code')}
            />
            <TextField label={t('standards.fields.title')} {...form.field('title')} />
          </Card>
        }
      />
    </FormScreen>
  );
}
