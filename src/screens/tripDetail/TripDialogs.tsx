import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import type { Trip } from '../../domain/trip';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { getEntitlement } from '../../logbook/entitlement';
import { findFinaliseWarnings } from '../../logbook/trips/finaliseWarnings';

interface TripDialogProps {
  trip: Trip;
  onConfirm(): void;
  onClose(): void;
}

export function FinaliseDialog({ trip, onConfirm, onClose }: TripDialogProps) {
  const { t } = useTranslation();
  const warnings = useLogbookQuery(findFinaliseWarnings, trip);
  return (
    <Dialog
      visible={trip.status === 'reviewed'}
      icon="lock-closed"
      title={t('tripDetail.finalise.title')}
      message={t('tripDetail.finalise.message')}
      confirm={{ label: t('tripDetail.finalise.confirm'), onPress: onConfirm }}
      onClose={onClose}
    >
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={t(`tripDetail.finalise.${warning}`)} />
      ))}
    </Dialog>
  );
}

export function DeleteDialog({ trip, onConfirm, onClose }: TripDialogProps) {
  const { t } = useTranslation();
  const { isPremium } = useLogbookQuery(getEntitlement);
  return (
    <Dialog
      visible={trip.status === 'draft'}
      destructive
      icon="trash"
      title={t('tripDetail.delete.title')}
      message={t('tripDetail.delete.message')}
      confirm={{ label: t('tripDetail.delete.confirm'), onPress: onConfirm }}
      onClose={onClose}
    >
      {!isPremium && <Notice tone="neutral" message={t('tripDetail.delete.freeTrips')} />}
    </Dialog>
  );
}
