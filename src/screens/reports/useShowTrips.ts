import { useNavigation } from '@react-navigation/native';
import type { DateRange } from '../../domain/periods';
import type { TripListPreset } from '../../navigation/routes';

type TripFilter = Pick<TripListPreset, 'statuses' | 'category'>;

/** Returns a function that opens the Trips tab on the given period and company, narrowed by its `filter`. */
export function useShowTrips({ from, to }: DateRange, companyId: string | null): (filter: TripFilter) => void {
  const navigation = useNavigation();
  return (filter) => {
    const preset: TripListPreset = { ...filter, from, to, companyId: companyId ?? undefined };
    navigation.navigate('Tabs', { screen: 'Trips', params: { preset } });
  };
}
