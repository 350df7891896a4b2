import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Trip } from '../../domain/trip';
import { canSplitTrip } from '../../domain/tripSplit';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listChangeLogEntries } from '../../logbook/trips/changeLog';
import type { TripActions } from './useTripActions';

/** The links to the change log and the odometer, and the commands that the trip's status allows. */
export function TripActionList({ trip, actions }: { trip: Trip; actions: TripActions }) {
  const { t } = useTranslation();
  const entryCount = useLogbookQuery(listChangeLogEntries, trip).length;
  const isDraft = trip.status === 'draft';
  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title={t('tripDetail.changeLog.title')}
        value={entryCount > 0 ? t('tripDetail.changeLog.entryCount', { count: entryCount }) : undefined}
        onPress={actions.openChangeLog}
      />
      <ListRow icon="speedometer-outline" title={t('tripDetail.odometer.compare')} onPress={actions.openOdometer} />
      {canSplitTrip(trip) && (
        <ListRow icon="cut-outline" title={t('tripDetail.actions.split')} onPress={actions.openSplit} />
      )}
      {isDraft && (
        <ListRow icon="git-merge-outline" title={t('tripDetail.actions.merge')} onPress={actions.requestMerge} />
      )}
      {trip.status === 'reviewed' && (
        <ListRow
          icon="arrow-undo-outline"
          title={t('tripDetail.actions.reopen')}
          accessory={null}
          onPress={actions.reopenTrip}
        />
      )}
      {isDraft && (
        <ListRow
          destructive
          icon="trash-outline"
          title={t('common.actions.delete')}
          accessory={null}
          onPress={() => actions.setOverlay('delete')}
        />
      )}
    </ListGroup>
  );
}
