import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../i18n/createFormatter';
import { resolveLanguage } from '../i18n/createI18n';

/** Returns the formatter of the current language. Its identity changes only with the language. */
export function useFormat(): Formatter {
  return createFormatter(resolveLanguage(useTranslation().i18n.language));
}
