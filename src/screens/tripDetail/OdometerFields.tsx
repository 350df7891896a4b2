import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { convertKmToTenths, getLegalKmTenths, hasOdometerDeviation, isManualTrip, type Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { proposeOdometer } from '../../logbook/records/odometer';
import { translateFormError } from './translateFormError';
import type { TripForm } from './useTripForm';

interface OdometerFieldsProps {
  trip: Trip;
  tripForm: TripForm;
  readOnly: boolean;
}

/** A grouped number in which one digit has been inserted or deleted. */
const EDITED_GROUPED_NUMBER = /^\d{0,4}([.,]\d{2,4})+$/;

/** Without this, deleting a digit of `48,000` would turn the separator into a decimal mark. */
function removeGroupSeparators(text: string): string {
  return EDITED_GROUPED_NUMBER.test(text) ? text.replace(/[.,]/g, '') : text;
}

export function OdometerFields({ trip, tripForm: { form, errors, selectValues }, readOnly }: OdometerFieldsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInteger, formatKm, formatWholeKm } = useFormat();
  const { values: proposal, gap } = useLogbookQuery(proposeOdometer, pick(trip, 'id', 'vehicleId', 'startAt'));
  const isComplete = trip.odoStart !== null && trip.odoEnd !== null;
  const error = errors.odoStart ?? errors.odoEnd;
  const comparison = t(
    isManualTrip(trip) ? 'tripDetail.odometer.manualComparison' : 'tripDetail.odometer.gpsComparison',
    {
      odometerKm: formatKm(getLegalKmTenths(trip)),
      gpsKm: formatKm(convertKmToTenths(trip.gpsKm)),
    },
  );
  const hasDeviation = hasOdometerDeviation(trip);
  const compareAction = {
    label: t('tripDetail.odometer.compare'),
    onPress: () => navigation.navigate('Odometer', { vehicleId: trip.vehicleId }),
  };

  function renderField(name: 'odoStart' | 'odoEnd', proposedKm: number | undefined) {
    const storedKm = trip[name];
    return (
      <form.Field name={name}>
        {(field) => {
          const isGrouped = storedKm !== null && field.state.value === String(storedKm);
          return (
            <TextField
              label={t(`common.tripField.${name}`)}
              hideLabel
              value={isGrouped ? formatInteger(storedKm) : field.state.value}
              onChangeText={(text) => field.handleChange(isGrouped ? removeGroupSeparators(text) : text)}
              onBlur={field.handleBlur}
              placeholder={readOnly || proposedKm === undefined ? '–' : formatInteger(proposedKm)}
              inputMode="numeric"
              returnKeyType="done"
              readOnly={readOnly}
              className="flex-1"
            />
          );
        }}
      </form.Field>
    );
  }

  return (
    <View className="gap-2">
      <FieldFrame
        label={t('tripDetail.odometer.label')}
        error={error && translateFormError(t, 'odoEnd', error)}
        hint={isComplete && !hasDeviation ? comparison : undefined}
      >
        <View className="flex-row items-center gap-2">
          {renderField('odoStart', proposal?.startKm)}
          <Icon name="arrow-forward" size={18} color="muted" />
          {renderField('odoEnd', proposal?.endKm)}
        </View>
      </FieldFrame>
      {proposal && !isComplete && !readOnly && (
        <Chip
          icon="speedometer-outline"
          label={t('tripDetail.odometer.accept', {
            start: formatInteger(proposal.startKm),
            end: formatInteger(proposal.endKm),
          })}
          onPress={() =>
            selectValues({
              odoStart: form.getFieldValue('odoStart').trim() || String(proposal.startKm),
              odoEnd: form.getFieldValue('odoEnd').trim() || String(proposal.endKm),
            })
          }
          className="self-start"
        />
      )}
      {hasDeviation && (
        <Notice tone="warning" title={t('tripDetail.odometer.deviation')} message={comparison} action={compareAction} />
      )}
      {gap && !readOnly && !hasDeviation && (
        <Notice
          tone="warning"
          message={t('tripDetail.odometer.gap', { expected: formatWholeKm(gap.expectedKm) })}
          action={compareAction}
        />
      )}
    </View>
  );
}
