import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../base/Notice';
import { Button } from '../controls/Button';
import { Dialog, type DialogProps } from '../dialogs/Dialog';
import { confirmDiscard } from './leaveGuard';
import type { FormState } from './useForm';

export interface FormDialogProps extends Omit<DialogProps, 'actions'> {
  form: FormState;
  /** "Save" unless given. */
  submitLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  disabledReason?: string | null;
}

/** A short form. It closes itself once saved, and asks before losing what was typed. */
export function FormDialog(props: FormDialogProps): ReactElement {
  const { form, submitLabel, cancelLabel, destructive, disabledReason, onClose, children, ...dialog } = props;
  const { t } = useTranslation();
  const closeIf = (outcome: Promise<boolean>): void => void outcome.then((isOver) => isOver && onClose());
  const leave = (): void => (form.dirty ? closeIf(confirmDiscard()) : onClose());
  return (
    <Dialog
      {...dialog}
      onClose={leave}
      actions={
        <>
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={leave} />
          <Button
            label={submitLabel ?? t('common.save')}
            variant={destructive ? 'danger' : 'primary'}
            busy={form.submitting}
            disabledReason={disabledReason}
            onPress={() => closeIf(form.submit())}
          />
        </>
      }
    >
      {children}
      {form.error !== undefined && <Notice tone="bad" message={form.error} />}
    </Dialog>
  );
}
