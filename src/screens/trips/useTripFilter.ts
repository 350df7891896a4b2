import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import isEmpty from 'lodash/isEmpty';
import isUndefined from 'lodash/isUndefined';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import { useDeferredValue, useState } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { TripFilter } from '../../logbook/trips/tripFilter';
import type { TabParamList, TripListPreset } from '../../navigation/routes';

type ChosenFilter = Pick<TripFilter, 'statuses' | 'vehicleId' | 'companyId'>;

interface FilterState {
  /** The route's preset when this state was made. */
  routePreset: TripListPreset | undefined;
  /** What remains of it: choosing a status or company replaces that part. */
  preset: TripListPreset;
  chosenFilter: ChosenFilter;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export type TripFilterControls = ReturnType<typeof useTripFilter>;

function createFilterState(routePreset: TripListPreset | undefined): FilterState {
  return { routePreset, preset: omitBy(routePreset, isUndefined), chosenFilter: {}, searchText: null };
}

/** Combines the route's preset, the filter chips and the search. A new preset clears the other two. */
export function useTripFilter() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Trips'>>();
  const routePreset = useRoute<RouteProp<TabParamList, 'Trips'>>().params?.preset;
  const [state, setState] = useState(() => createFilterState(routePreset));
  if (routePreset !== state.routePreset) {
    setState(routePreset ? createFilterState(routePreset) : { ...state, routePreset, preset: {} });
  }
  const { preset, chosenFilter, searchText } = state;
  // The typed text is shown before its query runs.
  const deferredSearchText = useDeferredValue(searchText);
  const filter: TripFilter = { ...preset, ...chosenFilter, searchText: deferredSearchText ?? '' };
  const removePreset = () => navigation.setParams({ preset: undefined });
  const setSearchText = (text: string | null) => setState({ ...state, searchText: text });
  useAndroidBack(searchText !== null, () => setSearchText(null));

  return {
    filter,
    filterKey: JSON.stringify(filter),
    preset: isEmpty(preset) ? undefined : preset,
    chosenFilter,
    searchText,
    removePreset,
    setSearchText,
    chooseFilter(update: ChosenFilter): void {
      setState({
        ...state,
        preset: omit(preset, Object.keys(update)),
        chosenFilter: omitBy({ ...chosenFilter, ...update }, isUndefined),
      });
    },
    clearFilters(): void {
      setState({ ...state, chosenFilter: {}, searchText: null });
      removePreset();
    },
  };
}
