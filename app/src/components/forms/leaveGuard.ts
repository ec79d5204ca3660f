import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeClosing } from '../../device/browserPage';
import { i18n } from '../../locales';
import { confirm } from '../dialogs/confirm';
import type { FormState } from './useForm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.form.leaveTitle'),
    message: i18n.t('common.form.leaveMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.form.keepEditing'),
    destructive: true,
  });

/** Asks before a screen with unsaved input is left. `FormScreen` calls this itself. */
export function useLeaveGuard({
  dirty,
  isSaving,
}: Pick<FormState, 'dirty'> & Partial<Pick<FormState, 'isSaving'>>): void {
  const navigation = useNavigation();
  usePreventRemove(dirty, ({ data }) => {
    if (isSaving?.()) navigation.dispatch(data.action);
    else void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });
  useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty]);
}
