import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { LIMITS } from '../../domain/limits';
import { findSavedLocation } from '../../domain/savedLocation';
import type { Trip } from '../../domain/trip';
import { getTripPosition, type TripEnd } from '../../domain/tripEnds';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listPlainRecords } from '../../logbook/records/records';
import { getReadOnlyProps, needsSeveralLines } from './fieldProps';
import type { TripForm } from './useTripForm';

interface AddressSheetProps {
  trip: Trip;
  tripForm: TripForm;
  readOnly: boolean;
  onClose(): void;
}

export function AddressSheet({ trip, tripForm: { form, commitFields }, readOnly, onClose }: AddressSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locations = useLogbookQuery(listPlainRecords<'savedLocations'>, 'savedLocations');

  function closeSheet() {
    commitFields();
    onClose();
  }

  function openLocationForm(tripEnd: TripEnd) {
    closeSheet();
    navigation.navigate('SavedLocationForm', { tripId: trip.id, tripEnd });
  }

  return (
    <Sheet
      visible
      title={t('tripDetail.addresses.title')}
      onClose={closeSheet}
      footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
    >
      {(['start', 'end'] as const).map((tripEnd) => {
        const position = getTripPosition(trip, tripEnd);
        const location = findSavedLocation(locations, position);
        const isLookupPending = position !== null && trip[`${tripEnd}Address`] === '' && !readOnly;
        return (
          <View key={tripEnd} className="gap-2">
            <form.Field name={`${tripEnd}Address`}>
              {(field) => (
                <FormTextField
                  field={field}
                  label={t(`common.tripField.${tripEnd}Address`)}
                  placeholder={t('tripDetail.addresses.placeholder')}
                  hint={isLookupPending ? t('tripDetail.addresses.lookupPending') : undefined}
                  characterLimit={LIMITS.shortTextLength}
                  autoCapitalize="words"
                  autoCorrect={false}
                  returnKeyType="done"
                  multiline={needsSeveralLines(trip[`${tripEnd}Address`])}
                  submitBehavior="blurAndSubmit"
                  {...(readOnly && getReadOnlyProps(field.state.value))}
                />
              )}
            </form.Field>
            {location && <Badge icon="bookmark" label={location.name} className="ml-1 self-start" />}
            {position && !location && (
              <Chip
                icon="bookmark-outline"
                label={t(`tripDetail.addresses.saveLocation.${tripEnd}`)}
                onPress={() => openLocationForm(tripEnd)}
                className="self-start"
              />
            )}
          </View>
        );
      })}
    </Sheet>
  );
}
