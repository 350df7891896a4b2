import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { LIMITS } from '../../domain/limits';
import type { ManualTripFormValues } from '../../domain/manualTripForm';
import type { BusinessPartner } from '../../domain/records';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook, useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { getEntitlement } from '../../logbook/entitlement';
import { LogbookError } from '../../logbook/errors';
import { addManualTripsFromForm } from '../../logbook/trips/manualTrips';
import { AddressField } from './AddressField';
import { CategoryControl } from './CategoryControl';
import { PartnerField } from './PartnerField';
import { RecordSelectField } from './RecordSelectField';
import { ScheduleFields } from './ScheduleFields';
import { useErrorScroll } from './useErrorScroll';
import { useManualTripForm } from './useManualTripForm';

const FIELD_ORDER = [
  'startAddress',
  'endAddress',
  'km',
  'startTime',
  'endTime',
  'returnTime',
  'purpose',
  'partnerName',
] as const;

export function AddTripScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const { haptics } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const { scrollRef, contentRef, registerFields, revealErrors } = useErrorScroll(FIELD_ORDER);
  const { form, translateError } = useManualTripForm({
    onValid: addTrips,
    onInvalid(errors) {
      haptics.playFeedback('error');
      revealErrors(errors);
    },
  });
  const leaveGuard = useLeaveGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const tripCount = useStore(form.store, (state) => (state.values.hasReturnTrip ? 2 : 1));
  const { isPremium, freeTripsLeft } = useLogbookQuery(getEntitlement);
  const openPaywall = () => navigation.navigate('Subscription');

  function addTrips(values: ManualTripFormValues) {
    try {
      const trips = addManualTripsFromForm(logbook, values);
      showToast({ message: t('tripDetail.addTrip.added', { count: trips.length }) });
      leaveGuard.leaveScreen();
    } catch (error) {
      if (error instanceof LogbookError && error.code === 'freeLimitReached') openPaywall();
      else showError(error);
    }
  }

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit();
  }

  function selectPartner({ name, defaultPurpose }: BusinessPartner) {
    form.setFieldValue('partnerName', name);
    if (defaultPurpose && form.getFieldValue('purpose').trim() === '') form.setFieldValue('purpose', defaultPurpose);
  }

  return (
    <StackScreen
      title={t('tripDetail.addTrip.title')}
      scrollRef={scrollRef}
      footer={<Button label={t('tripDetail.addTrip.submit', { count: tripCount })} onPress={submitForm} />}
    >
      <View ref={contentRef} collapsable={false} className="gap-3">
        {!isPremium && freeTripsLeft < tripCount ? (
          <Notice
            tone="warning"
            message={t(freeTripsLeft === 0 ? 'common.errors.freeLimitReached' : 'tripDetail.addTrip.oneFreeTripLeft')}
            action={{ label: t('tripDetail.addTrip.goPremium'), onPress: openPaywall }}
          />
        ) : (
          <Notice tone="neutral" icon="pencil" message={t('tripDetail.addTrip.explanation')} />
        )}
        {(['startAddress', 'endAddress'] as const).map((name) => (
          <View key={name} ref={registerFields(name)} collapsable={false}>
            <form.Field name={name}>
              {(field) => (
                <AddressField
                  field={field}
                  label={t(`common.tripField.${name}`)}
                  placeholder={t('tripDetail.addresses.placeholder')}
                  translateError={(message) => translateError(name, message)}
                />
              )}
            </form.Field>
          </View>
        ))}
        <View ref={registerFields('km')} collapsable={false}>
          <form.Field name="km">
            {(field) => (
              <FormTextField
                field={field}
                label={t('tripDetail.addTrip.km')}
                suffix="km"
                inputMode="decimal"
                returnKeyType="done"
                translateError={(message) => translateError('km', message)}
              />
            )}
          </form.Field>
        </View>
        <View ref={registerFields('startTime', 'endTime', 'returnTime')} collapsable={false} className="gap-3">
          <ScheduleFields form={form} />
        </View>
        <View ref={registerFields('purpose', 'partnerName')} collapsable={false} className="mt-2 gap-3">
          <form.Field name="category">
            {(field) => <CategoryControl value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
          <form.Field name="purpose">
            {(field) => (
              <FormTextField
                field={field}
                label={t('common.tripField.purpose')}
                placeholder={t('tripDetail.form.purposePlaceholder')}
                characterLimit={LIMITS.shortTextLength}
                returnKeyType="done"
                translateError={(message) => translateError('purpose', message)}
              />
            )}
          </form.Field>
          <form.Field name="partnerName">
            {(field) => (
              <PartnerField value={field.state.value} onChangeText={field.handleChange} onSelect={selectPartner} />
            )}
          </form.Field>
        </View>
        <form.Field name="vehicleId">
          {(field) => (
            <RecordSelectField collection="vehicles" value={field.state.value} onChange={field.handleChange} />
          )}
        </form.Field>
        <form.Field name="companyId">
          {(field) => (
            <RecordSelectField collection="companies" value={field.state.value} onChange={field.handleChange} />
          )}
        </form.Field>
      </View>
      <DiscardChangesDialog guard={leaveGuard} />
    </StackScreen>
  );
}
