import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../base/Notice';
import { Button } from '../controls/Button';
import { Screen, type ScreenProps } from '../layout/Screen';
import { FailedSaveContext, useFailedSave } from './firstError';
import { useLeaveGuard } from './leaveGuard';
import type { FormState } from './useForm';

interface FormScreenProps extends Omit<ScreenProps, 'dock'> {
  form: FormState;
  /** "Save" unless given. */
  submitLabel?: string;
  disabledReason?: string | null;
  /** More docked buttons, before the main one. */
  otherActions?: ReactNode;
}

/** A screen of `Card`s with fields. It docks the save button, shows failures and guards unsaved input. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { form, submitLabel, disabledReason, otherActions, toolbar, dockNote, children, ...screen } = props;
  const { t } = useTranslation();
  const [failedSave, onOutcome] = useFailedSave();
  useLeaveGuard(form);
  return (
    <Screen
      narrow
      {...screen}
      toolbar={
        <>
          {toolbar}
          {form.error !== undefined && <Notice tone="bad" message={form.error} />}
        </>
      }
      dockNote={disabledReason ?? dockNote}
      dock={
        <>
          {otherActions}
          <Button
            label={submitLabel ?? t('common.save')}
            busy={form.submitting}
            disabledReason={disabledReason}
            hideReason
            onPress={() => void form.submit().then(onOutcome)}
          />
        </>
      }
    >
      <FailedSaveContext value={failedSave}>{children}</FailedSaveContext>
    </Screen>
  );
}
