import { evidenceSchema, type CorrectiveAction } from '@hqms/domain/actions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  PhotoStrip,
  TextField,
  toast,
  useForm,
  type FieldBinding,
} from '../../../components';
import { useActionWrites } from '../../../services/actions';
import { useDraft } from '../../../services/core';
import { RootCauseField } from '../RootCauseField';

const schema = evidenceSchema.omit(['version']);

interface Typed {
  evidenceNote: string;
  rootCause: string;
}

interface EvidenceFormProps {
  action: CorrectiveAction;
  /** What a submission that the server refused had said. */
  refused?: Partial<Typed>;
}

/** What is typed is kept on the device, so leaving to take a photo or answer a bell loses nothing. */
export function EvidenceForm({ action, refused }: EvidenceFormProps): ReactElement {
  const { t } = useTranslation();
  const writes = useActionWrites();
  const draft = useDraft<Partial<Typed>>(`evidence:${action.id}`);
  // Only what the owner typed is kept and sent, so a root cause that a colleague states meanwhile stands.
  const [typed, setTyped] = useState(draft.initial ?? refused ?? {});
  const form = useForm({
    schema,
    initialValues: {
      evidenceNote: typed.evidenceNote ?? '',
      rootCause: typed.rootCause ?? action.rootCause ?? '',
    },
    async onSubmit({ evidenceNote }) {
      await writes.submit(action, { evidenceNote, rootCause: typed.rootCause });
      draft.clear();
      toast(t('actions.evidence.submitted'));
    },
  });

  const kept = (name: keyof Typed): FieldBinding<string> => ({
    ...form.field(name),
    onChange: (value) => {
      const next = { ...typed, [name]: value };
      form.field(name).onChange(value);
      setTyped(next);
      draft.save(next);
    },
  });

  return (
    <>
      <TextField
        label={t('actions.evidence.note')}
        placeholder={t('actions.evidence.notePlaceholder')}
        multiline
        {...kept('evidenceNote')}
      />
      <PhotoStrip owner={{ type: 'correctiveAction', id: action.id }} photoIds={action.photoIds} editable />
      <RootCauseField lines={1} {...kept('rootCause')} />
      {form.error !== undefined && Object.keys(form.problems).length === 0 && (
        <Notice tone="bad" message={form.error} />
      )}
      <Button
        label={t('actions.evidence.submit')}
        icon="send"
        busy={form.submitting}
        onPress={() => void form.submit()}
      />
    </>
  );
}
