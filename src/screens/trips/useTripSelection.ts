import xor from 'lodash/xor';
import { useState } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useServices } from '../../hooks/useRuntime';

export interface TripSelection {
  isActive: boolean;
  tripIds: string[];
  /** Starts selection mode if necessary, as does `toggleTrip`. */
  selectTrips(tripIds: string[]): void;
  toggleTrip(tripId: string): void;
  endSelection(): void;
}

/** The list's selection mode. A change of `filterKey` ends it, so that no hidden trip stays selected. */
export function useTripSelection(filterKey: string): TripSelection {
  const { haptics } = useServices();
  const [selection, setSelection] = useState<{ filterKey: string; tripIds: string[] } | null>(null);
  if (selection && selection.filterKey !== filterKey) setSelection(null);
  const isActive = selection !== null;
  const tripIds = selection?.tripIds ?? [];

  useAndroidBack(isActive, () => setSelection(null));

  function selectTrips(selectedTripIds: string[]): void {
    haptics.playFeedback('selection');
    setSelection({ filterKey, tripIds: selectedTripIds });
  }

  return {
    isActive,
    tripIds,
    selectTrips,
    toggleTrip: (tripId) => selectTrips(xor(tripIds, [tripId])),
    endSelection: () => setSelection(null),
  };
}
