import { newActionSchema, suggestedDueDate, suggestedOwner } from '@hqms/domain/actions';
import type { AuditItem } from '@hqms/domain/audits';
import type { Day } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  confirmDiscard,
  DayField,
  Inline,
  Notice,
  PersonField,
  Stack,
  TextField,
  useForm,
} from '../../../components';
import { useActionWrites } from '../../../services/actions';
import { useDraft, usePeople, useToday } from '../../../services/core';
import { colors, radius, space } from '../../../theme';

/** An owner or date that is not chosen follows the suggestion, so the date moves with the grade. */
interface Values {
  description: string;
  ownerId: Id | null;
  dueDate: Day | null;
}

const BLANK: Values = { description: '', ownerId: null, dueDate: null };

export const actionDraftKey = (itemId: Id): string => `action/${itemId}`;

interface ActionFormProps {
  item: AuditItem;
  /** A finding needs one action, so only the form for a further one can be cancelled. */
  isFirst: boolean;
  onDone: () => void;
}

/** What is typed is kept on the device, since the row may scroll away before it is saved. */
export function ActionForm({ item, isFirst, onDone }: ActionFormProps): ReactElement {
  const { t } = useTranslation();
  const writes = useActionWrites();
  const draft = useDraft<Values>(actionDraftKey(item.id));
  const today = useToday();
  const manager = suggestedOwner(usePeople().active, item.departmentId);

  const settled = ({ description, ownerId, dueDate }: Values): Values => ({
    description,
    ownerId: ownerId ?? manager?.id ?? null,
    dueDate: dueDate ?? suggestedDueDate(item.grade, today),
  });
  function finish(): void {
    draft.clear();
    onDone();
  }
  const form = useForm({
    schema: newActionSchema,
    initialValues: draft.initial ?? BLANK,
    toInput: (values) => ({ ...settled(values), sourceType: 'auditItem', sourceId: item.id }),
    onSubmit: (input) => writes.raise(input).then(finish),
  });
  function change(changes: Partial<Values>): void {
    form.set(changes);
    draft.save({ ...form.values, ...changes });
  }
  async function cancel(): Promise<void> {
    if (form.values.description.trim() === '' || (await confirmDiscard())) finish();
  }

  const { description, ownerId, dueDate } = settled(form.values);
  return (
    <Stack gap={space.sm} style={styles.form}>
      <TextField
        label={t('round.action.title')}
        placeholder={t('round.action.placeholder')}
        multiline
        lines={1}
        autoFocus={!isFirst && !draft.initial}
        {...form.field('description')}
        value={description}
        onChange={(text) => change({ description: text })}
      />
      <Inline wrap style={styles.terms}>
        <PersonField
          label={t('round.action.owner')}
          {...form.field('ownerId')}
          value={ownerId}
          onChange={(id) => change({ ownerId: id })}
          style={styles.term}
        />
        <DayField
          label={t('round.action.dueDate')}
          min={today}
          {...form.field('dueDate')}
          value={dueDate}
          onChange={(day) => change({ dueDate: day })}
          style={styles.term}
        />
        {!isFirst && <Button label={t('common.cancel')} variant="secondary" onPress={() => void cancel()} />}
        <Button
          label={t('round.action.add')}
          busy={form.submitting}
          onPress={() => void form.submit()}
          style={styles.submit}
        />
      </Inline>
      {form.error !== undefined && <Notice tone="bad" message={form.error} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  form: { padding: space.gap, borderRadius: radius.field, borderWidth: 1, borderColor: colors.hairline },
  terms: { alignItems: 'flex-end' },
  term: { flexGrow: 100, flexShrink: 1, flexBasis: 190, alignSelf: 'flex-start' },
  submit: { flexGrow: 1 },
});
