import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Trip } from '../../domain/trip';
import { findReviewErrors, type TripFormErrors } from '../../domain/tripForm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook, useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { confirmDraft } from '../../logbook/trips/draftCommands';
import { deleteTrip, finaliseTrip, markTripReviewed, reopenTrip } from '../../logbook/trips/tripCommands';
import { mergeTrips } from '../../logbook/trips/tripReplacements';
import { getTrip } from '../../logbook/trips/tripStore';
import type { TripForm } from './useTripForm';

type Overlay = 'menu' | 'addresses' | 'merge' | 'finalise' | 'delete';

export type TripActions = ReturnType<typeof useTripActions>;

/** The commands of Trip detail, and the sheet or dialog that is open. `revealErrors` scrolls to the first error. */
export function useTripActions(trip: Trip, tripForm: TripForm, revealErrors: (errors: TripFormErrors) => void) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [hasTriedReview, setHasTriedReview] = useState(false);

  function reportErrors(errors: TripFormErrors) {
    haptics.playFeedback('error');
    revealErrors(errors);
  }

  /** Commits the form for reviewing or finalising. Returns false, and shows why, if the trip is not ready. */
  function confirmForm(): boolean {
    Keyboard.dismiss();
    const result = tripForm.commitFields(confirmDraft);
    if (!result) return false;
    const errors = { ...findReviewErrors(getTrip(logbook, trip.id)), ...result.errors };
    if (!isEmpty(errors)) reportErrors(errors);
    return isEmpty(errors);
  }

  /** Commits the form for a split or merge. Returns false, and shows why, if a field stays in the Draft. */
  function commitWholeForm(): boolean {
    Keyboard.dismiss();
    setOverlay(null);
    const result = tripForm.commitFields();
    if (!result) return false;
    if (isEmpty(result.draft)) return true;
    showToast({ tone: 'info', message: t('tripDetail.save.finishFirst') });
    reportErrors(result.errors);
    return false;
  }

  function runCommand(successMessage: string, command: () => void) {
    setOverlay(null);
    try {
      command();
      showToast({ message: successMessage });
    } catch (error) {
      showError(error);
    }
  }

  return {
    overlay,
    setOverlay,
    /** What is still missing, once the user has tried to mark the trip reviewed. */
    reviewErrors: hasTriedReview ? findReviewErrors(trip) : {},
    markReviewed() {
      setHasTriedReview(true);
      if (confirmForm()) runCommand(t('tripDetail.done.reviewed'), () => markTripReviewed(logbook, trip.id));
    },
    requestFinalise() {
      if (confirmForm()) setOverlay('finalise');
    },
    finaliseTrip: () => runCommand(t('tripDetail.done.finalised'), () => finaliseTrip(logbook, trip.id)),
    reopenTrip() {
      if (!tripForm.commitFields()) return;
      runCommand(t('tripDetail.done.reopened'), () => reopenTrip(logbook, trip.id));
      // A draft accepts values that the reviewed trip refused.
      tripForm.commitFields();
    },
    openSplit() {
      if (commitWholeForm()) navigation.navigate('SplitTrip', { tripId: trip.id });
    },
    requestMerge() {
      if (commitWholeForm()) setOverlay('merge');
    },
    mergeTrip(adjacentTripId: string) {
      runCommand(t('tripDetail.done.merged'), () => {
        navigation.navigate('TripDetail', { tripId: mergeTrips(logbook, trip.id, adjacentTripId).id });
      });
    },
    deleteTrip() {
      runCommand(t('tripDetail.done.deleted'), () => {
        deleteTrip(logbook, trip.id);
        navigation.goBack();
      });
    },
    openOdometer() {
      setOverlay(null);
      navigation.navigate('Odometer', { vehicleId: trip.vehicleId });
    },
    openChangeLog() {
      setOverlay(null);
      navigation.navigate('ChangeLog', { tripId: trip.id });
    },
  };
}
