import { useState } from 'react';
import type { SavedLocation } from '../../domain/records';
import { useLogbook } from '../../hooks/useRuntime';
import { findPlainRecord } from '../../logbook/records/records';
import { findLocationAtTripEnd, type LocationCandidate } from '../../logbook/records/savedLocations';
import type { StackScreenProps } from '../../navigation/routes';
import { DestinationPicker } from './DestinationPicker';
import { SavedLocationForm } from './SavedLocationForm';

export function SavedLocationFormScreen({ route }: StackScreenProps<'SavedLocationForm'>) {
  const logbook = useLogbook();
  const { locationId, tripId, tripEnd = 'end' } = route.params;
  const [source, setSource] = useState<SavedLocation | LocationCandidate | undefined>(() => {
    if (locationId) return findPlainRecord(logbook, 'savedLocations', locationId);
    return tripId ? findLocationAtTripEnd(logbook, tripId, tripEnd) : undefined;
  });

  return source ? <SavedLocationForm source={source} /> : <DestinationPicker onSelect={setSource} />;
}
