import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { ChoiceField, useAttempt } from '../../components';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../../locales';
import { useSession } from '../../services/core';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { setPreferences } = useSession();
  const attempt = useAttempt();
  return (
    <ChoiceField
      label={t('people.settings.language')}
      hideLabel
      options={OPTIONS}
      value={useLanguage()}
      onChange={(language) => attempt(() => setPreferences({ language }))}
      style={style}
    />
  );
}
