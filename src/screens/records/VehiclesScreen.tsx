import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { findTripDefaults } from '../../logbook/preferences';
import { listVehiclesWithOdometer } from '../../logbook/records/recordQueries';
import type { StackScreenProps } from '../../navigation/routes';
import { ArchivedRecords } from './ArchivedRecords';
import { VehicleCard } from './VehicleCard';

export function VehiclesScreen({ navigation }: StackScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const [archivedVehicles, activeVehicles] = partition(useLogbookQuery(listVehiclesWithOdometer), 'archived');
  const defaultVehicleId = useLogbookQuery(findTripDefaults)?.vehicleId;
  const openForm = (vehicleId?: string) => navigation.navigate('VehicleForm', { vehicleId });

  return (
    <StackScreen
      title={t('records.vehicles.title')}
      footer={<Button icon="add" label={t('records.vehicles.add')} onPress={openForm} />}
    >
      {activeVehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} isDefault={vehicle.id === defaultVehicleId} />
      ))}
      <ArchivedRecords records={archivedVehicles} onOpen={openForm} />
    </StackScreen>
  );
}
