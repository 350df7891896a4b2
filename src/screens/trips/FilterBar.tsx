import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import type { Company, Vehicle } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listPlainRecords } from '../../logbook/records/records';
import type { TripListPreset } from '../../navigation/routes';
import { FilterChip } from './FilterChip';
import type { TripFilterControls } from './useTripFilter';

const FILTER_STATUSES = ['draft', 'reviewed', 'finalised'] as const;

export function FilterBar({ controls }: { controls: TripFilterControls }) {
  const { t } = useTranslation();
  const { preset, chosenFilter, searchText, chooseFilter, setSearchText } = controls;
  const vehicles = useLogbookQuery(listPlainRecords<'vehicles'>, 'vehicles');
  const companies = useLogbookQuery(listPlainRecords<'companies'>, 'companies');
  const isSearching = searchText !== null;

  // Archived records stay selectable, because their trips remain in the list.
  function listOptions(records: (Vehicle | Company)[]) {
    return sortBy(records, 'archived').map((record) => ({
      value: record.id,
      label: record.name,
      description: compact(['plate' in record && record.plate, record.archived && t('trips.filter.archived')]).join(
        ' · ',
      ),
    }));
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-1 py-1">
        <View className="flex-1 flex-row flex-wrap gap-x-1.5 gap-y-2">
          <FilterChip
            title={t('trips.filter.status')}
            allLabel={t('trips.filter.allStatuses')}
            options={FILTER_STATUSES.map((status) => ({ value: status, label: t(`common.status.${status}`) }))}
            value={chosenFilter.statuses?.[0]}
            onChange={(status) => chooseFilter({ statuses: status && [status] })}
          />
          <FilterChip
            title={t('trips.filter.vehicle')}
            allLabel={t('trips.filter.allVehicles')}
            options={listOptions(vehicles)}
            value={chosenFilter.vehicleId}
            onChange={(vehicleId) => chooseFilter({ vehicleId })}
          />
          <FilterChip
            title={t('trips.filter.company')}
            allLabel={t('trips.filter.allCompanies')}
            options={listOptions(companies)}
            value={chosenFilter.companyId}
            onChange={(companyId) => chooseFilter({ companyId })}
          />
        </View>
        <IconButton
          small
          icon={isSearching ? 'close' : 'search'}
          variant={isSearching ? 'selected' : 'outline'}
          label={t(isSearching ? 'trips.search.close' : 'trips.search.label')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      </View>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('trips.search.label')}
          placeholder={t('trips.search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {preset && <PresetChip preset={preset} companies={companies} onRemove={controls.removePreset} />}
    </View>
  );
}

interface PresetChipProps {
  preset: TripListPreset;
  companies: Company[];
  onRemove(): void;
}

function PresetChip({ preset: { statuses, category, companyId, from, to }, companies, onRemove }: PresetChipProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const description = compact([
    category && t(`common.category.${category}`),
    statuses?.map((status) => t(`common.status.${status}`)).join(', '),
    from && to && `${formatDate(from)} – ${formatDate(to)}`,
    from && !to && t('trips.filter.from', { date: formatDate(from) }),
    !from && to && t('trips.filter.to', { date: formatDate(to) }),
    companies.find(({ id }) => id === companyId)?.name,
  ]).join(' · ');

  return (
    <Chip
      selected
      label={description}
      accessibilityLabel={t('trips.filter.removePreset', { description })}
      numberOfLines={4}
      trailingIcon="close"
      onPress={onRemove}
      className="mt-1 self-start py-2"
    />
  );
}
