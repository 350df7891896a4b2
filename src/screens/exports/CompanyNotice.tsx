import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { findDatevViolations } from '../../domain/datevAccounts';
import type { Company } from '../../domain/records';
import type { ExportFormat } from '../../exports/exportOptions';

/** Names what `format` needs from the company and does not have, and opens the company's form. */
export function CompanyNotice({ company, format }: { company: Company; format: ExportFormat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('exports.editCompany'),
    onPress: () => navigation.navigate('CompanyForm', { companyId: company.id }),
  };

  if (format === 'receipt' && company.postalAddress === '') {
    return <Notice tone="warning" message={t('exports.missingAddress')} action={action} />;
  }
  const violations = format === 'datev' ? findDatevViolations(company) : [];
  if (violations.length === 0) return null;
  const lines = violations.map(({ field, code }) =>
    t(`exports.blocked.${code}`, { fieldName: t(`exports.blocked.fields.${field}`) }),
  );
  return <Notice tone="danger" title={t('exports.blocked.title')} message={lines.join('\n')} action={action} />;
}
