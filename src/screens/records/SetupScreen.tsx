import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { OnboardingScreen } from '../../components/OnboardingScreen';
import { USUAL_ACCOUNTS } from '../../domain/datevAccounts';
import { useLogbook } from '../../hooks/useRuntime';
import { completeSetup } from '../../logbook/records/recordCommands';
import { createSetupSchema } from '../../logbook/records/recordSchemas';
import { ChartField } from './ChartField';
import { FormSection } from './FormSection';
import { RecordField } from './RecordField';
import { useRecordForm } from './useRecordForm';

const INITIAL_VALUES: z.input<ReturnType<typeof createSetupSchema>> = {
  name: '',
  plate: '',
  odometerKm: '',
  companyName: '',
  chart: 'SKR03',
};

/** The last onboarding step. The navigator leaves it as soon as a vehicle and a company exist. */
export function SetupScreen() {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { form, inputs } = useRecordForm({
    schema: createSetupSchema(t),
    initialValues: INITIAL_VALUES,
    saveFields: (fields) => completeSetup(logbook, fields),
    staysOpen: true,
  });

  return (
    <OnboardingScreen
      step={3}
      title={t('records.setup.title')}
      description={t('records.setup.description')}
      footer={<Button label={t('records.setup.finish')} onPress={form.handleSubmit} />}
    >
      <FormSection icon="car-sport" title={t('records.setup.vehicle')}>
        <form.Field name="name">
          {(field) => <RecordField type="vehicleName" field={field} inputs={inputs} />}
        </form.Field>
        <View className="flex-row flex-wrap gap-3">
          <form.Field name="plate">
            {(field) => <RecordField type="plate" field={field} inputs={inputs} className="grow basis-40" />}
          </form.Field>
          <form.Field name="odometerKm">
            {(field) => <RecordField type="odometerKm" field={field} inputs={inputs} className="grow basis-40" />}
          </form.Field>
        </View>
      </FormSection>
      <FormSection icon="business" title={t('records.setup.company')}>
        <form.Field name="companyName">
          {(field) => (
            <RecordField type="companyName" field={field} inputs={inputs} hint={t('records.companies.nameHint')} />
          )}
        </form.Field>
        <form.Field name="chart">
          {({ state, handleChange }) => (
            <ChartField
              value={state.value}
              onChange={handleChange}
              hint={t('records.setup.chartHint', USUAL_ACCOUNTS[state.value])}
            />
          )}
        </form.Field>
      </FormSection>
    </OnboardingScreen>
  );
}
