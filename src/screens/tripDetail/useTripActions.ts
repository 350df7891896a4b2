import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findReviewViolations, type Trip } from '../../domain/trip';
import { convertViolationsToErrors, type TripFormErrors } from '../../domain/tripForm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook, useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { confirmDraft } from '../../logbook/draftCommands';
import { deleteTrip, finaliseTrip, markTripReviewed, reopenTrip } from '../../logbook/tripCommands';
import { mergeTrips } from '../../logbook/tripReplacements';
import { getTrip } from '../../logbook/tripStore';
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

  const findReviewErrors = (candidate: Trip) => convertViolationsToErrors(findReviewViolations(candidate));

  /** Commits the whole form. Returns false, and shows why, if that fails or `findFurtherErrors` finds any. */
  function confirmForm(findFurtherErrors?: (committedTrip: Trip) => TripFormErrors): boolean {
    Keyboard.dismiss();
    setOverlay(null);
    const result = tripForm.commitFields(confirmDraft);
    if (!result) return false;
    const errors = { ...findFurtherErrors?.(getTrip(logbook, trip.id)), ...result.errors };
    if (isEmpty(errors)) return true;
    haptics.playFeedback('error');
    revealErrors(errors);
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
      if (confirmForm(findReviewErrors))
        runCommand(t('tripDetail.done.reviewed'), () => markTripReviewed(logbook, trip.id));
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
      if (confirmForm()) navigation.navigate('SplitTrip', { tripId: trip.id });
    },
    requestMerge() {
      if (confirmForm()) setOverlay('merge');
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
