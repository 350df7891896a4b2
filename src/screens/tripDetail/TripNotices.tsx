import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { getEndTime, getStartTime } from '../../domain/localTime';
import { isManualTrip, type Trip } from '../../domain/trip';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useWorkspace } from '../../hooks/useRuntime';
import { hasUnsentTripChange } from '../../logbook/outbox';
import { findOverlappingTrips } from '../../logbook/trips/overlaps';
import { getTripSyncState } from '../../sync/syncStatus';

export function TripNotices({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statusStore } = useWorkspace().syncEngine;
  const hasUnsentChange = useLogbookQuery(hasUnsentTripChange, trip.id);
  const syncState = useStore(statusStore, (status) => getTripSyncState(hasUnsentChange, status));
  const isOnline = useStore(statusStore, (status) => status.isOnline);
  const [overlappingTrip] = useLogbookQuery(findOverlappingTrips, trip);

  return (
    <>
      {trip.status === 'recording' && <Notice icon="radio-button-on" message={t('tripDetail.notices.recording')} />}
      {trip.status === 'finalised' && (
        <Notice tone="success" icon="lock-closed" message={t('tripDetail.notices.finalised')} />
      )}
      {syncState === 'error' && (
        <Notice
          tone="danger"
          icon="cloud-offline"
          title={t('tripDetail.notices.syncError')}
          message={t(isOnline ? 'tripDetail.notices.syncFailed' : 'tripDetail.notices.syncOffline')}
        />
      )}
      {overlappingTrip && (
        <Notice
          tone="warning"
          message={t('tripDetail.notices.overlap', {
            startTime: getStartTime(overlappingTrip),
            endTime: getEndTime(overlappingTrip),
          })}
          action={{
            label: t('tripDetail.notices.showOverlap'),
            onPress: () => navigation.dispatch(StackActions.push('TripDetail', { tripId: overlappingTrip.id })),
          }}
        />
      )}
      {isManualTrip(trip) && <Notice tone="neutral" icon="pencil" message={t('tripDetail.notices.manual')} />}
    </>
  );
}
