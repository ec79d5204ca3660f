import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components';

export function RootCauseField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('actions.rootCause')}
      placeholder={t('actions.rootCauseHint')}
      optional
      multiline
      lines={2}
      {...props}
    />
  );
}
