import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { Dialog } from '../../../components/Dialog';
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog';
import { StackScreen } from '../../../components/StackScreen';
import { TextField } from '../../../components/TextField';
import { parseRateInput, RATE_INPUT_RULE } from '../../../domain/rateInput';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLogbookQuery } from '../../../hooks/useLogbookQuery';
import { useLogbook } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { translateNumberInputError } from '../../../i18n/inputErrors';
import {
  listRateHistory,
  proposeRatePeriod,
  saveRatePeriod,
  type RatePeriodEdit,
} from '../../../logbook/records/rateCommands';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatPeriodTitle } from './formatPeriodTitle';
import { RateEffectNotice } from './RateEffectNotice';

const RATE_FIELDS = ['business', 'commute'] as const;
/** The API rejects earlier dates. */
const EARLIEST_VALID_FROM = '1900-01-01';

function parseForm(values: { id: string; business: string; commute: string }): RatePeriodEdit | undefined {
  const business = parseRateInput(values.business);
  const commute = parseRateInput(values.commute);
  if (business.error || commute.error) return undefined;
  return { id: values.id, rateBusinessCentPerKm: business.value, rateCommuteCentPerKm: commute.value, deleted: false };
}

/** Adds a rate period, or edits the one named by `periodId`, whose start is fixed because it is its ID. */
export function RateFormScreen({ route }: StackScreenProps<'RateForm'>) {
  const { periodId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormat();
  const logbook = useLogbook();
  const showToast = useToast();
  const showError = useErrorToast();
  const history = useLogbookQuery(listRateHistory);
  const [proposal] = useState(() => proposeRatePeriod(logbook, periodId));
  const [editedPeriod] = useState(() => history.find(({ id }) => id === periodId));
  const [isAskingToRemove, setIsAskingToRemove] = useState(false);
  const form = useForm({
    defaultValues: {
      id: proposal.id,
      business: String(proposal.rateBusinessCentPerKm),
      commute: String(proposal.rateCommuteCentPerKm),
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const guard = useLeaveGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const edit = parseForm(values);
  const removal = { ...proposal, deleted: true };

  function savePeriod(period: RatePeriodEdit) {
    try {
      saveRatePeriod(logbook, period);
    } catch (error) {
      return showError(error);
    }
    setIsAskingToRemove(false);
    showToast({ message: t(period.deleted ? 'settings.rates.removed' : 'settings.rates.saved') });
    guard.leaveScreen();
  }

  function findRateError(input: string): string | undefined {
    const { error } = parseRateInput(input);
    if (error === 'required' || error === 'wholeCents') return t(`settings.rates.${error}`);
    return error && translateNumberInputError(t, error, RATE_INPUT_RULE);
  }

  function getValidFromHint(): string {
    const nextValidFrom = history.findLast(({ validFrom }) => validFrom && validFrom > values.id)?.validFrom;
    const hints = [
      t('settings.rates.earlierTripsHint'),
      history.some(({ id }) => id === values.id) && t('settings.rates.replacesPeriod'),
      nextValidFrom && t('settings.rates.appliesUntil', { date: formatter.formatDate(nextValidFrom) }),
    ];
    return hints.filter(Boolean).join(' ');
  }

  // The effect is in the footer, so that the keyboard never hides it while Save is visible.
  const footer = (
    <>
      {edit && <RateEffectNotice edit={edit} />}
      <Button label={t('settings.rates.save')} disabled={!edit} onPress={() => edit && savePeriod(edit)} />
    </>
  );
  return (
    <StackScreen title={t(editedPeriod ? 'settings.rates.edit' : 'settings.rates.change')} footer={footer}>
      {editedPeriod && (
        <AppText variant="heading" role="heading" className="px-1">
          {formatPeriodTitle(t, formatter, editedPeriod)}
        </AppText>
      )}
      <View className="flex-row gap-3">
        {RATE_FIELDS.map((name) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <TextField
                value={field.state.value}
                onChangeText={field.handleChange}
                error={findRateError(field.state.value)}
                label={t(`common.category.${name}`)}
                suffix={t('settings.rates.unit')}
                inputMode="numeric"
                selectTextOnFocus
                className="flex-1"
              />
            )}
          </form.Field>
        ))}
      </View>
      {!editedPeriod && (
        <DateField
          label={t('settings.rates.appliesFrom')}
          hint={getValidFromHint()}
          minimumDate={EARLIEST_VALID_FROM}
          value={values.id}
          onChange={(date) => form.setFieldValue('id', date)}
        />
      )}
      {editedPeriod?.validFrom && (
        <Button
          variant="danger"
          icon="trash"
          label={t('settings.rates.remove')}
          onPress={() => setIsAskingToRemove(true)}
          className="mt-2"
        />
      )}
      <Dialog
        visible={isAskingToRemove}
        destructive
        icon="trash"
        title={t('settings.rates.removeTitle')}
        message={t('settings.rates.removeBody')}
        confirm={{ label: t('settings.rates.removeConfirm'), onPress: () => savePeriod(removal) }}
        onClose={() => setIsAskingToRemove(false)}
      >
        <RateEffectNotice edit={removal} />
      </Dialog>
      <DiscardChangesDialog guard={guard} />
    </StackScreen>
  );
}
