import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { LIMITS } from '../../domain/limits';
import type { BusinessPartner } from '../../domain/records';
import { requiredTextSchema, type Draft } from '../../domain/tripForm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook } from '../../hooks/useRuntime';
import { translateTripViolation } from '../../i18n/inputErrors';
import { commitDraft } from '../../logbook/trips/draftCommands';
import { writeDraft } from '../../logbook/trips/draftStore';
import type { Logbook } from '../../logbook/logbook';
import type { CategoryChoice } from '../../logbook/review/reviewCommands';
import { findTripListEntry } from '../../logbook/trips/tripList';
import { PartnerField } from '../tripDetail/PartnerField';
import { TripCaption } from './TripCaption';

const businessSchema = z.object({ purpose: requiredTextSchema, partnerName: requiredTextSchema });

interface BusinessSheetProps {
  tripIds: string[];
  onSubmit(choice: CategoryChoice): void;
  onClose(): void;
}

/** A single trip starts with its own values, or else those of its business suggestion. */
function getInitialValues(logbook: Logbook, tripId: string | undefined) {
  const entry = tripId === undefined ? undefined : findTripListEntry(logbook, tripId);
  if (entry?.suggestion?.category === 'business') {
    return { purpose: entry.suggestion.purpose, partnerName: entry.suggestion.partnerName };
  }
  return { purpose: entry?.trip.purpose ?? '', partnerName: entry?.partnerName ?? '' };
}

/** Asks for the purpose and partner of one or more business trips. Text typed for a single trip is its Draft. */
export function BusinessSheet({ tripIds, onSubmit, onClose }: BusinessSheetProps) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const showError = useErrorToast();
  const singleTripId = tripIds.length === 1 ? tripIds[0] : undefined;
  const [defaultValues] = useState(() => getInitialValues(logbook, singleTripId));
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: businessSchema },
    listeners: { onChange: ({ formApi }) => saveDraft({ category: 'business', ...formApi.state.values }) },
    onSubmit({ value }) {
      // The review commands skip a trip that has a Draft.
      saveDraft({});
      onSubmit({ category: 'business', ...value });
    },
  });

  function saveDraft(draft: Draft): void {
    try {
      if (singleTripId) writeDraft(logbook, singleTripId, draft);
    } catch (error) {
      showError(error);
    }
  }

  function closeSheet(): void {
    if (form.state.isPristine) return onClose();
    if (!singleTripId) return setIsAskingToDiscard(true);
    try {
      commitDraft(logbook, singleTripId, { category: 'business', ...form.state.values });
      onClose();
    } catch (error) {
      showError(error);
      setIsAskingToDiscard(true);
    }
  }

  function selectPartner({ name, defaultPurpose }: BusinessPartner): void {
    form.setFieldValue('partnerName', name);
    if (defaultPurpose && form.getFieldValue('purpose').trim() === '') form.setFieldValue('purpose', defaultPurpose);
  }

  function translateError(field: 'purpose' | 'partnerId', code: string): string {
    return translateTripViolation(t, { field, code: code === 'tooLong' ? 'tooLong' : 'required' });
  }

  return (
    <Sheet
      visible
      title={t('review.business.title', { count: tripIds.length })}
      onClose={closeSheet}
      footer={<Button label={t('review.markReviewed')} onPress={() => void form.handleSubmit()} />}
    >
      {singleTripId ? (
        <TripCaption tripId={singleTripId} className="-mt-1 px-2" />
      ) : (
        <AppText variant="caption" color="muted" className="px-2">
          {t('review.business.bulkHint')}
        </AppText>
      )}
      <form.Field name="purpose">
        {(field) => (
          <FormTextField
            field={field}
            label={t('common.tripField.purpose')}
            placeholder={t('tripDetail.form.purposePlaceholder')}
            characterLimit={LIMITS.shortTextLength}
            translateError={(code) => translateError('purpose', code)}
          />
        )}
      </form.Field>
      <form.Field name="partnerName">
        {(field) => (
          <PartnerField
            isRequired
            value={field.state.value}
            onChangeText={field.handleChange}
            onSelect={selectPartner}
            error={field.state.meta.errors[0] && translateError('partnerId', field.state.meta.errors[0].message)}
          />
        )}
      </form.Field>
      <DiscardChangesDialog
        guard={{ isAsking: isAskingToDiscard, confirmLeave: onClose, cancelLeave: () => setIsAskingToDiscard(false) }}
      />
    </Sheet>
  );
}
