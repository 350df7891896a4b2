import type { i18n } from 'i18next';
import type { ChangeLogEntry } from '../domain/changeLog';
import { convertKmToTenths } from '../domain/trip';
import { createFormatter } from './createFormatter';
import { resolveLanguage } from './createI18n';
import { common } from './en/common';

/** An entry in the user's words. `oldValue` is null if the entry replaces nothing, as with an appended note. */
export interface FormattedChangeLogEntry {
  label: string;
  oldValue: string | null;
  newValue: string;
  /** Explains that `newValue` lost a conflict; null for an applied entry. */
  notAppliedText: string | null;
}

type Translator = Pick<i18n, 't' | 'language'>;

function isKeyOf<Texts extends object>(texts: Texts, key: PropertyKey): key is keyof Texts {
  return Object.hasOwn(texts, key);
}

function formatValue({ t, language }: Translator, field: ChangeLogEntry['field'], value: string): string {
  if (value === '') return t('tripDetail.changeLog.emptyValue');
  const { formatKm, formatWholeKm } = createFormatter(resolveLanguage(language));
  switch (field) {
    case 'status':
      return isKeyOf(common.status, value) ? t(`common.status.${value}`) : value;
    case 'category':
      return isKeyOf(common.category, value) ? t(`common.category.${value}`) : value;
    case 'odoStart':
    case 'odoEnd':
      // An entry that was not applied may hold the text as it was typed.
      return /^\d+$/.test(value) ? formatWholeKm(Number(value)) : value;
    case 'split':
    case 'merge':
      return value
        .split(' + ')
        .map((km) => formatKm(convertKmToTenths(Number(km))))
        .join(' + ');
    default:
      return value;
  }
}

/** Returns plain text; a caller that writes HTML escapes it. */
export function formatChangeLogEntry(
  translator: Translator,
  { field, oldValue, newValue, applied }: Pick<ChangeLogEntry, 'field' | 'oldValue' | 'newValue' | 'applied'>,
): FormattedChangeLogEntry {
  const { t } = translator;
  const isCreation = field === 'status' && oldValue === '';
  return {
    label: t(`tripDetail.changeLog.fields.${isCreation ? 'creation' : field}`),
    oldValue: isCreation || field === 'appendedNote' ? null : formatValue(translator, field, oldValue),
    newValue: formatValue(translator, field, newValue),
    notAppliedText: applied ? null : t('tripDetail.changeLog.notApplied'),
  };
}
