import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import type { Company } from '../../domain/records';

interface CompanySheetProps {
  visible: boolean;
  companies: Company[];
  /** Offers "All companies", whose value is null. */
  allowsAll: boolean;
  value: string | null;
  onChange(companyId: string | null): void;
  onClose(): void;
}

/** Archived companies are offered too, because their trips remain in past periods. */
export function CompanySheet({ companies, allowsAll, ...sheetProps }: CompanySheetProps) {
  const { t } = useTranslation();
  const options = sortBy(companies, 'archived').map(({ id, name, chart, archived }): Option<string | null> => ({
    value: id,
    label: name,
    description: archived ? `${chart} · ${t('overview.company.archived')}` : chart,
  }));
  return (
    <OptionSheet
      {...sheetProps}
      title={t('overview.company.label')}
      options={allowsAll ? [{ value: null, label: t('overview.company.all') }, ...options] : options}
    />
  );
}
