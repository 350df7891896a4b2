import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { Notice } from '../../components/Notice';
import { DATEV_FIELDS, hasUsualAccounts, USUAL_ACCOUNTS } from '../../domain/datevAccounts';
import type { Chart } from '../../domain/records';
import { convertKmToTenths } from '../../domain/trip';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook } from '../../hooks/useRuntime';
import { createCompany, getNewCompanyFields, updateRecord } from '../../logbook/records/recordCommands';
import { proposeCompanyCommuteKm } from '../../logbook/records/recordQueries';
import { findPlainRecord } from '../../logbook/records/records';
import { createCompanySchema } from '../../logbook/records/recordSchemas';
import type { StackScreenProps } from '../../navigation/routes';
import { ChartField } from './ChartField';
import { FormSection } from './FormSection';
import { RecordActions } from './RecordActions';
import { RecordField } from './RecordField';
import { RecordFormScreen } from './RecordFormScreen';
import { useRecordForm } from './useRecordForm';

export function CompanyFormScreen({ route }: StackScreenProps<'CompanyForm'>) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { formatDayAndMonth, formatDecimal, formatKm } = useFormat();
  const { companyId = '' } = route.params;
  const company = useLogbookQuery(findPlainRecord<'companies'>, 'companies', companyId);
  const proposedKm = useLogbookQuery(proposeCompanyCommuteKm, companyId);
  const storedFields = company ?? getNewCompanyFields(logbook, 'SKR03');
  const { form, inputs, guard } = useRecordForm({
    schema: createCompanySchema(t),
    initialValues: {
      ...storedFields,
      commuteDistanceKm: storedFields.commuteDistanceKm === null ? '' : formatDecimal(storedFields.commuteDistanceKm),
    },
    saveFields: (fields, changedFields) =>
      company ? updateRecord(logbook, 'companies', company.id, changedFields) : createCompany(logbook, fields),
  });
  const values = useStore(form.store, (state) => state.values);
  const proposedKmText = formatDecimal(proposedKm);
  const areAccountsInDoubt = values.chart !== storedFields.chart || !values.expenseAccount || !values.contraAccount;

  function applyUsualAccounts(chart: Chart) {
    form.setFieldValue('expenseAccount', USUAL_ACCOUNTS[chart].expenseAccount);
    form.setFieldValue('contraAccount', USUAL_ACCOUNTS[chart].contraAccount);
  }

  /** The usual accounts follow the chart. Accounts that the user typed or cleared stay, and get an offer. */
  function changeChart(chart: Chart) {
    if (hasUsualAccounts(values)) applyUsualAccounts(chart);
    form.setFieldValue('chart', chart);
  }

  return (
    <RecordFormScreen
      title={t(company ? 'records.companies.editTitle' : 'records.companies.newTitle')}
      guard={guard}
      onSave={form.handleSubmit}
    >
      <form.Field name="name">{(field) => <RecordField type="companyName" field={field} inputs={inputs} />}</form.Field>
      <form.Field name="postalAddress">
        {(field) => (
          <RecordField type="postalAddress" field={field} inputs={inputs} hint={t('records.companies.addressHint')} />
        )}
      </form.Field>
      <form.Field name="commuteDistanceKm">
        {(field) => (
          <RecordField
            type="commuteDistanceKm"
            field={field}
            inputs={inputs}
            hint={t('records.companies.commuteHint')}
          />
        )}
      </form.Field>
      {proposedKm > 0 && proposedKmText !== values.commuteDistanceKm && (
        <Chip
          icon="sparkles"
          label={t('records.companies.useProposedCommute', { distance: formatKm(convertKmToTenths(proposedKm)) })}
          onPress={() => form.setFieldValue('commuteDistanceKm', proposedKmText)}
          className="self-start"
        />
      )}

      <FormSection icon="calculator" title="DATEV" description={t('records.companies.datevDescription')}>
        <form.Field name="chart">{({ state }) => <ChartField value={state.value} onChange={changeChart} />}</form.Field>
        {areAccountsInDoubt && !hasUsualAccounts(values) && (
          <Notice
            message={t('records.companies.usualAccounts', { chart: values.chart, ...USUAL_ACCOUNTS[values.chart] })}
            action={{ label: t('records.companies.useAccounts'), onPress: () => applyUsualAccounts(values.chart) }}
          />
        )}
        {DATEV_FIELDS.map((name) => (
          <form.Field key={name} name={name}>
            {(field) => <RecordField type={name} field={field} inputs={inputs} />}
          </form.Field>
        ))}
        <form.Field name="fiscalYearStart">
          {({ state, handleChange }) => (
            <DateField
              label={t('records.companies.fiscalYearStart')}
              value={state.value}
              formatValue={formatDayAndMonth}
              onChange={handleChange}
              error={state.meta.errors[0]?.message}
            />
          )}
        </form.Field>
      </FormSection>
      {company && <RecordActions collection="companies" record={company} />}
    </RecordFormScreen>
  );
}
