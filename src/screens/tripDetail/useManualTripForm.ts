import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createDefaultSchedule,
  createManualTripSchema,
  isManualTripFormError,
  type ManualTripFormValues,
} from '../../domain/manualTripForm';
import type { TripFormError, TripFormField } from '../../domain/tripForm';
import { useLogbook } from '../../hooks/useRuntime';
import { findTripDefaults } from '../../logbook/preferences';
import { translateFormError } from './translateFormError';

export type ManualTripForm = ReturnType<typeof useManualTripForm>;

interface ManualTripFormHandlers {
  onValid(values: ManualTripFormValues): void;
  onInvalid(errors: Partial<Record<keyof ManualTripFormValues, unknown>>): void;
}

/** The form of a trip that is entered by hand. It validates on submit, and from then on at each change. */
export function useManualTripForm({ onValid, onInvalid }: ManualTripFormHandlers) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const [schema] = useState(() => createManualTripSchema(logbook.clock));
  const [defaultValues] = useState<ManualTripFormValues>(() => ({
    vehicleId: '',
    companyId: '',
    ...findTripDefaults(logbook),
    ...createDefaultSchedule(logbook.clock),
    startAddress: '',
    endAddress: '',
    km: '',
    category: 'unclassified',
    purpose: '',
    partnerName: '',
  }));

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    // A time that was in the future at the last attempt may be valid now.
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => onValid(value),
    onSubmitInvalid: ({ formApi }) => onInvalid(formApi.getAllErrors().fields),
  });

  /** `message` is that of a schema issue. */
  function translateError(field: TripFormField | 'km', message: string): string {
    return isManualTripFormError(message)
      ? t(`tripDetail.addTrip.errors.${message}`)
      : translateFormError(t, field, message as TripFormError);
  }

  return { form, translateError };
}
