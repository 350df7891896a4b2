import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getLanguagePreference,
  getPreferredLanguageCode,
  LANGUAGE_PREFERENCES,
  storeLanguagePreference,
  type LanguagePreference,
} from '../../account/languagePreference';
import { OptionRow } from '../../components/OptionRow';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRuntime } from '../../hooks/useRuntime';
import { resolveLanguage } from '../../i18n/createI18n';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { deviceStorage, services } = useRuntime();
  const showError = useErrorToast();
  const [preference, setPreference] = useState(() => getLanguagePreference(deviceStorage));

  async function changePreference(nextPreference: LanguagePreference) {
    storeLanguagePreference(deviceStorage, nextPreference);
    setPreference(nextPreference);
    await i18n.changeLanguage(resolveLanguage(getPreferredLanguageCode(deviceStorage, services.device)));
  }

  return (
    <OptionRow
      icon="language"
      title={t('settings.language.title')}
      options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
      value={preference}
      onChange={(value) => changePreference(value).catch(showError)}
    />
  );
}
