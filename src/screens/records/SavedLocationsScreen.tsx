import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/StackScreen';
import { LOCATION_ICONS } from '../../constants/icons';
import { formatPosition } from '../../domain/tripEnds';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listSavedLocations } from '../../logbook/records/savedLocations';
import type { StackScreenProps } from '../../navigation/routes';

export function SavedLocationsScreen({ navigation }: StackScreenProps<'SavedLocations'>) {
  const { t } = useTranslation();
  const locations = useLogbookQuery(listSavedLocations);
  const openForm = (locationId?: string) => navigation.navigate('SavedLocationForm', { locationId });

  return (
    <StackScreen
      title={t('records.locations.title')}
      footer={<Button icon="add" label={t('records.locations.add')} onPress={openForm} />}
    >
      {locations.length === 0 ? (
        <EmptyState title={t('records.locations.empty')} message={t('records.locations.description')} />
      ) : (
        <>
          <ListGroup>
            {locations.map((location) => (
              <ListRow
                key={location.id}
                icon={LOCATION_ICONS[location.kind]}
                title={location.name}
                subtitle={location.address || formatPosition(location)}
                onPress={() => openForm(location.id)}
              />
            ))}
          </ListGroup>
          <AppText variant="caption" color="muted" className="px-1">
            {t('records.locations.description')}
          </AppText>
        </>
      )}
    </StackScreen>
  );
}
