import type { User } from '@hqms/domain/people';
import { field } from '@hqms/domain/validation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxField, FormDialog, ReadFallback, Text, toast, useForm } from '../../components';
import { usePeopleWrites } from '../../services/people';
import { HandOverFields } from '../planning/handover/HandOverFields';
import { useHandOver } from '../planning/handover/useHandOver';

const NO_FIELDS = field.shape({});

interface DeactivateDialogProps {
  user: User;
  onClose: () => void;
}

/** One button hands the work on and deactivates. The hand-over can be put off, as access may have to end at once. */
export function DeactivateDialog({ user, onClose }: DeactivateDialogProps): ReactElement {
  const { t } = useTranslation();
  const writes = usePeopleWrites();
  const name = user.displayName;

  async function deactivate(): Promise<void> {
    await writes.editUser(user, { active: false });
    toast(t('people.users.wasDeactivated', { name }));
  }
  const handOver = useHandOver(user.id, deactivate);
  const alone = useForm({ schema: NO_FIELDS, initialValues: {}, onSubmit: deactivate });
  const [isPutOff, setPutOff] = useState(false);
  const handsOver = handOver.hasWork && !isPutOff;
  // The work is gone once it is handed on, but a deactivation that fails after that must still show.
  const isUnderWay = handOver.form.submitting || (!handOver.hasWork && handOver.form.error !== undefined);
  const form = handsOver ? handOver.form : alone;

  return (
    <FormDialog
      form={isUnderWay ? { ...handOver.form, submit: form.submit } : form}
      title={t('people.users.deactivateTitle', { name })}
      submitLabel={t(handsOver ? 'people.users.handOverAndDeactivate' : 'people.users.deactivate')}
      destructive
      onClose={onClose}
    >
      <Text>{t('people.users.deactivateMessage')}</Text>
      {handOver.hasWork && (
        <CheckboxField label={t('people.users.handOverLater')} value={isPutOff} onChange={setPutOff} />
      )}
      {handOver.unread ? (
        <ReadFallback read={handOver.unread} />
      ) : (
        <HandOverFields handOver={handOver} listOnly={isPutOff} />
      )}
    </FormDialog>
  );
}
