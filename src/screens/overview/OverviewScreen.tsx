import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { TabScreen } from '../../components/TabScreen';
import { getCalendarPeriod, type Period } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useToday } from '../../hooks/useToday';
import { getOverview } from '../../logbook/reports/overview';
import { listPlainRecords } from '../../logbook/records/records';
import { CompanySheet } from '../reports/CompanySheet';
import { PeriodKindPicker } from '../reports/PeriodKindPicker';
import { useShowTrips } from '../reports/useShowTrips';
import { Breakdowns } from './Breakdowns';
import { CategoryCard } from './CategoryCard';
import { ExpensesCard } from './ExpensesCard';

export function OverviewScreen() {
  const { t } = useTranslation();
  const { formatDate, formatKm } = useFormat();
  const today = useToday();
  const [chosenPeriod, setPeriod] = useState<Period>();
  const period = chosenPeriod ?? getCalendarPeriod('month', today);
  const [companyId, setCompanyId] = useState<string | null>(null);
  const [isCompanySheetOpen, setIsCompanySheetOpen] = useState(false);
  const companies = useLogbookQuery(listPlainRecords<'companies'>, 'companies');
  const overview = useLogbookQuery(getOverview, period, companyId);
  const showTrips = useShowTrips(period, companyId);
  const { unclassified } = overview.categories;
  const companyLabel = companies.find(({ id }) => id === companyId)?.name ?? t('overview.company.all');

  const companyChip = (
    <Chip
      label={companyLabel}
      accessibilityLabel={`${t('overview.company.label')}, ${companyLabel}`}
      selected={companyId !== null}
      trailingIcon="chevron-down"
      onPress={() => setIsCompanySheetOpen(true)}
    />
  );

  return (
    <TabScreen title={t('common.tabs.Overview')} accessory={companyChip}>
      <PeriodKindPicker period={period} onChange={setPeriod} />
      <ExpensesCard totals={overview.totals} period={period} onChange={setPeriod} />
      {unclassified.tripCount > 0 && (
        <Notice
          tone="warning"
          message={t('overview.unclassified', { count: unclassified.tripCount, km: formatKm(unclassified.kmTenths) })}
          action={{ label: t('overview.show'), onPress: () => showTrips({ category: 'unclassified' }) }}
        />
      )}
      {overview.businessAssets.map(({ id, name, businessAssetSince }) => (
        <Notice
          key={id}
          message={t('overview.businessAsset', { name, date: formatDate(businessAssetSince ?? period.from) })}
        />
      ))}
      {overview.totals.tripCount > 0 ? (
        <>
          <CategoryCard graph={overview.graph} categories={overview.categories} />
          <Breakdowns overview={overview} isFiltered={companyId !== null} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          title={t(unclassified.tripCount > 0 ? 'overview.empty.unclassifiedTitle' : 'overview.empty.title')}
          message={t(unclassified.tripCount > 0 ? 'overview.empty.unclassifiedMessage' : 'overview.empty.message')}
        />
      )}
      <CompanySheet
        allowsAll
        visible={isCompanySheetOpen}
        companies={companies}
        value={companyId}
        onChange={setCompanyId}
        onClose={() => setIsCompanySheetOpen(false)}
      />
    </TabScreen>
  );
}
