import { useNavigation } from '@react-navigation/native';
import { useForm } from '@tanstack/react-form';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../domain/trip';
import type { Draft, TripFormErrors, TripFormField } from '../../domain/tripForm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook, useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import {
  commitDraft,
  findDraftErrors,
  getTripFormValues,
  type confirmDraft,
  type DraftCommitResult,
} from '../../logbook/trips/draftCommands';
import { readDraft, writeDraft } from '../../logbook/trips/draftStore';
import { findTrip } from '../../logbook/trips/tripStore';

export type TripForm = ReturnType<typeof useTripForm>;

/**
 * The form of `trip`: its stored values, overlaid with the Draft of edited fields. Each change is autosaved to the
 * Draft, which is committed on blur, on leaving the screen and when the app goes to the background.
 */
export function useTripForm(trip: Trip) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const navigation = useNavigation();
  const { appState } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();

  const storedValues = useMemo(() => getTripFormValues(logbook, trip), [logbook, trip]);
  const [initialDraft] = useState(() => readDraft(logbook, trip.id));
  const [defaultValues] = useState({ ...storedValues, ...initialDraft });
  // A ref, so that a keystroke renders only its own field.
  const draftRef = useRef(initialDraft);
  const [errors, setErrors] = useState<TripFormErrors>(() => findDraftErrors(logbook, trip, initialDraft));
  const [failedSave, setFailedSave] = useState<'autosave' | 'commit' | null>(null);

  function autosaveFields(fields: Draft) {
    draftRef.current = { ...draftRef.current, ...fields };
    const editedFields = Object.keys(fields);
    if (editedFields.some((field) => field in errors)) setErrors(omit(errors, editedFields));
    try {
      writeDraft(logbook, trip.id, draftRef.current);
      if (failedSave === 'autosave') setFailedSave(null);
    } catch (error) {
      if (failedSave !== 'autosave') showError(error, t('tripDetail.save.failedToast'));
      setFailedSave('autosave');
    }
  }

  /** Returns undefined if saving failed; the form then keeps its values. */
  function commitFields(runCommit: typeof confirmDraft = commitDraft): DraftCommitResult | undefined {
    try {
      if (!findTrip(logbook, trip.id)) return undefined;
      const result = runCommit(logbook, trip.id, draftRef.current);
      draftRef.current = result.draft;
      setErrors(result.errors);
      setFailedSave(null);
      return result;
    } catch (error) {
      showError(error, t('tripDetail.save.failedToast'));
      setFailedSave((previous) => previous ?? 'commit');
      return undefined;
    }
  }

  const form = useForm({
    defaultValues,
    listeners: {
      onChange: ({ fieldApi }) => autosaveFields({ [fieldApi.name]: fieldApi.state.value }),
      onBlur: () => commitFields(),
    },
  });

  function showValues(values: Draft) {
    for (const [field, value] of Object.entries(values) as [TripFormField, string][]) {
      if (form.getFieldValue(field) !== value) form.setFieldValue(field, value, { dontRunListeners: true });
    }
  }

  /** For a picker or a suggestion, which has no blur. */
  function selectValues(values: Draft) {
    showValues(values);
    autosaveFields(values);
    commitFields();
  }

  const followStoredValues = useEffectEvent(() => {
    if (trip.status === 'finalised' && !isEmpty(omit(draftRef.current, 'appendedNote')) && commitFields()) {
      showToast({ tone: 'info', message: t('tripDetail.save.finalisedElsewhere') });
    }
    showValues({ ...storedValues, ...draftRef.current });
  });
  useEffect(() => followStoredValues(), [storedValues]);

  const commitOnLeave = useEffectEvent(() => commitFields());
  useEffect(() => {
    const unsubscribeFromBlur = navigation.addListener('blur', () => commitOnLeave());
    const unsubscribeFromAppState = appState.subscribe((isForeground) => {
      if (!isForeground) commitOnLeave();
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromAppState();
      commitOnLeave();
    };
  }, [navigation, appState]);

  return { form, errors, failedSave, commitFields, selectValues, getDraft: () => draftRef.current };
}
