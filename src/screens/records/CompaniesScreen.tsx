import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { StackScreen } from '../../components/StackScreen';
import { Touchable } from '../../components/Touchable';
import { findDatevViolations } from '../../domain/datevAccounts';
import type { Company } from '../../domain/records';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { findTripDefaults } from '../../logbook/preferences';
import { listPlainRecords } from '../../logbook/records/records';
import type { StackScreenProps } from '../../navigation/routes';
import { ArchivedRecords } from './ArchivedRecords';

interface CompanyCardProps {
  company: Company;
  isDefault: boolean;
  onPress(): void;
}

function CompanyCard({ company, isDefault, onPress }: CompanyCardProps) {
  const { t } = useTranslation();
  const isDatevReady = findDatevViolations(company).length === 0;
  const datevState = t(isDatevReady ? 'records.companies.datevReady' : 'records.companies.datevIncomplete');
  const accounts = [company.expenseAccount, company.contraAccount].filter(Boolean).join(' / ');
  const details = [company.chart, accounts].filter(Boolean).join(' · ');

  return (
    <Touchable
      label={[company.name, details, datevState, isDefault && t('records.default')].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconCircle name="business" size={44} color="onSelected" background="selected" />
          <View className="flex-1">
            <AppText variant="bodyStrong" numberOfLines={3}>
              {company.name}
            </AppText>
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
        <View className="flex-row flex-wrap justify-between gap-2">
          <Badge
            tone={isDatevReady ? 'success' : 'warning'}
            icon={isDatevReady ? 'checkmark-circle' : 'alert-circle'}
            label={datevState}
          />
          {isDefault && <Badge tone="brand" icon="star" label={t('records.default')} />}
        </View>
      </Card>
    </Touchable>
  );
}

export function CompaniesScreen({ navigation }: StackScreenProps<'Companies'>) {
  const { t } = useTranslation();
  const companies = useLogbookQuery(listPlainRecords<'companies'>, 'companies');
  const [archivedCompanies, activeCompanies] = partition(companies, 'archived');
  const defaultCompanyId = useLogbookQuery(findTripDefaults)?.companyId;
  const openForm = (companyId?: string) => navigation.navigate('CompanyForm', { companyId });

  return (
    <StackScreen
      title={t('records.companies.title')}
      footer={<Button icon="add" label={t('records.companies.add')} onPress={openForm} />}
    >
      {activeCompanies.map((company) => (
        <CompanyCard
          key={company.id}
          company={company}
          isDefault={company.id === defaultCompanyId}
          onPress={() => openForm(company.id)}
        />
      ))}
      <ArchivedRecords records={archivedCompanies} onOpen={openForm} />
    </StackScreen>
  );
}
