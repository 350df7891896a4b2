import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../components/DateField';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeField } from '../../components/TimeField';
import { endsOnNextDay, isManualTripFormError } from '../../domain/manualTripForm';
import { useToday } from '../../hooks/useToday';
import type { ManualTripForm } from './useManualTripForm';

/** The date and times of a manual trip and of its return trip. */
export function ScheduleFields({ form }: Pick<ManualTripForm, 'form'>) {
  const { t } = useTranslation();
  const today = useToday();
  const values = useStore(form.store, (state) => state.values);

  function renderTimeField(name: 'startTime' | 'endTime' | 'returnTime', hint?: string) {
    return (
      <form.Field name={name}>
        {(field) => {
          const message = field.state.meta.errors[0]?.message ?? '';
          return (
            <TimeField
              label={t(`tripDetail.addTrip.${name}`)}
              value={field.state.value}
              onChange={field.handleChange}
              hint={hint}
              error={isManualTripFormError(message) ? t(`tripDetail.addTrip.errors.${message}`) : undefined}
              className="shrink grow basis-28"
            />
          );
        }}
      </form.Field>
    );
  }

  function changeDate(date: string) {
    // A return trip on the same day follows the date.
    if (values.returnDate === values.date || values.returnDate < date) form.setFieldValue('returnDate', date);
    form.setFieldValue('date', date);
  }

  return (
    <>
      <DateField label={t('tripDetail.addTrip.date')} value={values.date} onChange={changeDate} maximumDate={today} />
      <View className="flex-row flex-wrap gap-3">
        {renderTimeField('startTime')}
        {renderTimeField('endTime', endsOnNextDay(values) ? t('tripDetail.addTrip.nextDay') : undefined)}
      </View>
      <ListGroup>
        <SwitchRow
          icon="swap-vertical"
          title={t('tripDetail.addTrip.returnTrip')}
          subtitle={t('tripDetail.addTrip.returnTripHint')}
          value={values.hasReturnTrip}
          onChange={(hasReturnTrip) => form.setFieldValue('hasReturnTrip', hasReturnTrip)}
        />
      </ListGroup>
      {values.hasReturnTrip && (
        <View className="flex-row flex-wrap gap-3">
          <DateField
            label={t('tripDetail.addTrip.returnDate')}
            value={values.returnDate}
            onChange={(returnDate) => form.setFieldValue('returnDate', returnDate)}
            minimumDate={values.date}
            maximumDate={today}
            className="shrink grow basis-40"
          />
          {renderTimeField('returnTime')}
        </View>
      )}
    </>
  );
}
