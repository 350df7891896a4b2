import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { StackScreen } from '../../components/StackScreen';
import { getStartDate } from '../../domain/localTime';
import type { Trip } from '../../domain/trip';
import { tripFormValuesSchema } from '../../domain/tripForm';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useToday } from '../../hooks/useToday';
import { findTrip } from '../../logbook/trips/tripStore';
import type { StackScreenProps } from '../../navigation/routes';
import { AddressSheet } from './AddressSheet';
import { MergeSheet } from './MergeSheet';
import { MissingTripScreen } from './MissingTripScreen';
import { TripActionList } from './TripActionList';
import { DeleteDialog, FinaliseDialog } from './TripDialogs';
import { TripFields } from './TripFields';
import { TripFooter } from './TripFooter';
import { TripNotices } from './TripNotices';
import { TripSuggestion } from './TripSuggestion';
import { TripSummaryCard } from './TripSummaryCard';
import { useErrorScroll } from './useErrorScroll';
import { useTripActions } from './useTripActions';
import { useTripForm } from './useTripForm';

const FIELD_ORDER = tripFormValuesSchema.keyof().options;

export function TripDetailScreen({ route }: StackScreenProps<'TripDetail'>) {
  const { tripId } = route.params;
  const trip = useLogbookQuery(findTrip, tripId);
  // The form outlives a deletion by another device, so that it can still show what the user had typed.
  const [lastTrip, setLastTrip] = useState(trip);
  if (trip && trip !== lastTrip) setLastTrip(trip);

  if (lastTrip?.id !== tripId) return <MissingTripScreen />;
  return <TripDetail key={tripId} trip={lastTrip} isDeleted={!trip} />;
}

function TripDetail({ trip, isDeleted }: { trip: Trip; isDeleted: boolean }) {
  const { t } = useTranslation();
  const { formatShortDay, formatDate } = useFormat();
  const today = useToday();
  const tripForm = useTripForm(trip);
  const { scrollRef, contentRef, registerFields, revealErrors } = useErrorScroll(FIELD_ORDER);
  const actions = useTripActions(trip, tripForm, revealErrors);
  const leaveGuard = useLeaveGuard(tripForm.failedSave === 'autosave' && !isDeleted);

  if (isDeleted) return <MissingTripScreen draft={tripForm.getDraft()} />;

  const { overlay, setOverlay } = actions;
  const closeOverlay = () => setOverlay(null);
  const errors = { ...actions.reviewErrors, ...tripForm.errors };
  const date = getStartDate(trip);
  const isEditable = trip.status === 'draft' || trip.status === 'reviewed';

  return (
    <StackScreen
      title={date.slice(0, 4) === today.slice(0, 4) ? formatShortDay(date) : formatDate(date)}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('tripDetail.actions.more')}
          onPress={() => setOverlay('menu')}
        />
      }
      scrollRef={scrollRef}
      footer={isEditable && <TripFooter trip={trip} tripForm={tripForm} actions={actions} />}
    >
      <View ref={contentRef} collapsable={false} className="gap-3">
        <View ref={registerFields('startAddress', 'endAddress')} collapsable={false}>
          <TripSummaryCard
            trip={trip}
            hasAddressError={'startAddress' in errors || 'endAddress' in errors}
            onPressAddresses={() => setOverlay('addresses')}
          />
        </View>
        <TripNotices trip={trip} />
        <TripSuggestion trip={trip} tripForm={tripForm} />
        <TripFields
          trip={trip}
          tripForm={tripForm}
          errors={errors}
          readOnly={!isEditable}
          registerFields={registerFields}
        />
        <View className="mt-2">
          <TripActionList trip={trip} actions={actions} />
        </View>
      </View>

      <Sheet visible={overlay === 'menu'} title={t('tripDetail.title')} onClose={closeOverlay}>
        <TripActionList trip={trip} actions={actions} />
      </Sheet>
      {overlay === 'addresses' && (
        <AddressSheet trip={trip} tripForm={tripForm} readOnly={!isEditable} onClose={closeOverlay} />
      )}
      {overlay === 'merge' && <MergeSheet tripId={trip.id} onMerge={actions.mergeTrip} onClose={closeOverlay} />}
      {overlay === 'finalise' && <FinaliseDialog trip={trip} onConfirm={actions.finaliseTrip} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteDialog trip={trip} onConfirm={actions.deleteTrip} onClose={closeOverlay} />}
      <DiscardChangesDialog guard={leaveGuard} />
    </StackScreen>
  );
}
