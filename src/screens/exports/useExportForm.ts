import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarPeriod, type Period } from '../../domain/periods';
import { DEFAULT_EXPORT_SWITCHES, isAccountingFormat, type ExportOptions } from '../../exports/exportOptions';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useToday } from '../../hooks/useToday';
import { resolveLanguage } from '../../i18n/createI18n';
import { findTripDefaults } from '../../logbook/preferences';
import { listPlainRecords } from '../../logbook/records/records';

export interface ExportFormValues extends ExportOptions {
  range: Period;
}

/** Holds the user's choices. What the user has not chosen follows the app's language and the default company. */
export function useExportForm() {
  const { i18n } = useTranslation();
  const today = useToday();
  const companies = useLogbookQuery(listPlainRecords<'companies'>, 'companies');
  const defaultCompanyId = useLogbookQuery(findTripDefaults)?.companyId ?? null;
  const [choices, setChoices] = useState<Partial<ExportFormValues>>({});

  const format = choices.format ?? 'logbook';
  const needsOneCompany = isAccountingFormat(format) || companies.length === 1;
  const options: ExportFormValues = {
    ...DEFAULT_EXPORT_SWITCHES,
    range: getCalendarPeriod('month', today),
    language: resolveLanguage(i18n.language),
    ...choices,
    format,
    companyId: choices.companyId ?? (needsOneCompany ? defaultCompanyId : null),
  };

  return {
    options,
    companies,
    needsOneCompany,
    company: companies.find(({ id }) => id === options.companyId),
    updateOptions: (update: Partial<ExportFormValues>) => setChoices((previous) => ({ ...previous, ...update })),
  };
}

export type ExportForm = ReturnType<typeof useExportForm>;
