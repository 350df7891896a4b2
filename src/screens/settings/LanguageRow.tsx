import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getLanguagePreference,
  getPreferredLanguageCode,
  LANGUAGE_PREFERENCES,
  storeLanguagePreference,
  type LanguagePreference,
} from '../../account/languagePreference';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRuntime } from '../../hooks/useRuntime';
import { resolveLanguage } from '../../i18n/createI18n';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { deviceStorage, services } = useRuntime();
  const showError = useErrorToast();
  const [preference, setPreference] = useState(() => getLanguagePreference(deviceStorage));
  const [isOpen, setIsOpen] = useState(false);

  async function changePreference(nextPreference: LanguagePreference) {
    storeLanguagePreference(deviceStorage, nextPreference);
    setPreference(nextPreference);
    await i18n.changeLanguage(resolveLanguage(getPreferredLanguageCode(deviceStorage, services.device)));
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language.title')}
        value={t(`settings.language.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('settings.language.title')}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={preference}
        onChange={(value) => changePreference(value).catch(showError)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
