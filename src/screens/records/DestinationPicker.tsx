import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { formatPosition } from '../../domain/tripEnds';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listFrequentDestinations, type LocationCandidate } from '../../logbook/records/savedLocations';

/** The first step of a new saved location, if no trip has supplied its position. */
export function DestinationPicker({ onSelect }: { onSelect(destination: LocationCandidate): void }) {
  const { t } = useTranslation();
  const destinations = useLogbookQuery(listFrequentDestinations);

  return (
    <StackScreen title={t('records.locations.newTitle')}>
      {destinations.length === 0 ? (
        <EmptyState
          title={t('records.locations.noDestinations')}
          message={t('records.locations.noDestinationsMessage')}
        />
      ) : (
        <>
          <SectionLabel title={t('records.locations.frequentDestinations')} />
          <ListGroup>
            {destinations.map((destination) => (
              <ListRow
                key={formatPosition(destination)}
                icon="location"
                title={destination.address || formatPosition(destination)}
                subtitle={t('records.locations.tripCount', { count: destination.tripCount })}
                onPress={() => onSelect(destination)}
              />
            ))}
          </ListGroup>
          <AppText variant="caption" color="muted" className="px-1">
            {t('records.locations.otherDestinationHint')}
          </AppText>
        </>
      )}
    </StackScreen>
  );
}
