import type { TFunction } from 'i18next';
import { TRIP_KM_RULE } from '../../domain/manualTripForm';
import { ODOMETER_RULE, type TripFormError, type TripFormField } from '../../domain/tripForm';
import { translateNumberInputError, translateTripViolation } from '../../i18n/inputErrors';

const TRIP_FIELDS = { partnerName: 'partnerId', appendedNote: 'notes' } as const;

export function translateFormError(t: TFunction, field: TripFormField | 'km', error: TripFormError): string {
  switch (error) {
    case 'unknownPartner':
      return t('tripDetail.form.unknownPartner');
    case 'required':
    case 'tooLong':
    case 'outOfRange':
    case 'belowOdoStart': {
      if (field === 'km') return t('common.input.required');
      const tripField = field === 'partnerName' || field === 'appendedNote' ? TRIP_FIELDS[field] : field;
      return translateTripViolation(t, { field: tripField, code: error });
    }
    default:
      return translateNumberInputError(t, error, field === 'km' ? TRIP_KM_RULE : ODOMETER_RULE);
  }
}
