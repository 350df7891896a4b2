import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { TextField } from '../../components/TextField';
import { LIMITS } from '../../domain/limits';
import type { Trip } from '../../domain/trip';
import type { TripFormErrors, TripFormField } from '../../domain/tripForm';
import { AppendedNotes } from './AppendedNotes';
import { CategoryControl } from './CategoryControl';
import { getReadOnlyProps } from './fieldProps';
import { OdometerFields } from './OdometerFields';
import { PartnerField } from './PartnerField';
import { RecordSelectField } from './RecordSelectField';
import { translateFormError } from './translateFormError';
import type { TripForm } from './useTripForm';

interface TripFieldsProps {
  trip: Trip;
  tripForm: TripForm;
  errors: TripFormErrors;
  readOnly: boolean;
  registerFields(...fields: TripFormField[]): Ref<View>;
}

export function TripFields({ trip, tripForm, errors, readOnly, registerFields }: TripFieldsProps) {
  const { t } = useTranslation();
  const { form, selectValues } = tripForm;
  const isPartnerUnknown = errors.partnerName === 'unknownPartner';

  /** A `required` error ends with the first character, before the field is committed. */
  function getErrorText(field: TripFormField, typedText = '') {
    const error = errors[field];
    return error && !(error === 'required' && typedText.trim() !== '')
      ? translateFormError(t, field, error)
      : undefined;
  }

  return (
    <>
      <View ref={registerFields('category')} collapsable={false}>
        <form.Field name="category">
          {(field) => (
            <CategoryControl
              value={field.state.value}
              onChange={(category) => selectValues({ category })}
              error={getErrorText('category')}
              readOnly={readOnly}
            />
          )}
        </form.Field>
      </View>
      <View ref={registerFields('purpose')} collapsable={false}>
        <form.Field name="purpose">
          {(field) => (
            <TextField
              label={t('common.tripField.purpose')}
              placeholder={t('tripDetail.form.purposePlaceholder')}
              value={field.state.value}
              onChangeText={field.handleChange}
              onBlur={field.handleBlur}
              error={getErrorText('purpose', field.state.value)}
              characterLimit={LIMITS.shortTextLength}
              returnKeyType="done"
              {...(readOnly && getReadOnlyProps(field.state.value))}
            />
          )}
        </form.Field>
      </View>
      <View ref={registerFields('partnerName')} collapsable={false}>
        <form.Field name="partnerName">
          {(field) => (
            <PartnerField
              value={field.state.value}
              onChangeText={field.handleChange}
              onBlur={field.handleBlur}
              onSelect={({ name }) => selectValues({ partnerName: name })}
              isRequired={trip.category === 'business' || errors.partnerName === 'required'}
              error={isPartnerUnknown ? undefined : getErrorText('partnerName', field.state.value)}
              note={isPartnerUnknown ? getErrorText('partnerName') : undefined}
              {...(readOnly && getReadOnlyProps(field.state.value))}
            />
          )}
        </form.Field>
      </View>
      <View ref={registerFields('odoStart', 'odoEnd')} collapsable={false}>
        <OdometerFields trip={trip} tripForm={tripForm} readOnly={readOnly} />
      </View>
      <form.Field name="vehicleId">
        {(field) => (
          <RecordSelectField
            collection="vehicles"
            value={field.state.value}
            onChange={(vehicleId) => selectValues({ vehicleId })}
            finalisedPlate={trip.finalisedVehiclePlate}
            readOnly={readOnly}
          />
        )}
      </form.Field>
      <form.Field name="companyId">
        {(field) => (
          <RecordSelectField
            collection="companies"
            value={field.state.value}
            onChange={(companyId) => selectValues({ companyId })}
            readOnly={readOnly}
          />
        )}
      </form.Field>
      <View ref={registerFields('notes')} collapsable={false}>
        <form.Field name="notes">
          {(field) => (
            <FormTextField
              field={field}
              label={t('common.tripField.notes')}
              placeholder={t('tripDetail.form.notesPlaceholder')}
              characterLimit={LIMITS.notesLength}
              multiline
              {...(readOnly && getReadOnlyProps(field.state.value))}
            />
          )}
        </form.Field>
      </View>
      {trip.status === 'finalised' && <AppendedNotes trip={trip} tripForm={tripForm} />}
    </>
  );
}
