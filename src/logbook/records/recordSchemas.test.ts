import type { z } from 'zod';
import { createTestDevice } from '../../../test/fixtures';
import { createI18n } from '../../i18n/createI18n';
import { findOrCreatePartner } from './partners';
import { archiveRecord } from './recordCommands';
import { createCompanySchema, createPartnerSchema, createVehicleSchema } from './recordSchemas';

const { t } = createI18n('en');

function getErrors(schema: z.ZodType, values: object) {
  return Object.fromEntries(
    schema.safeParse(values).error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
}

describe('the vehicle schema', () => {
  const schema = createVehicleSchema(t);
  const values = { name: 'VW Golf', plate: 'MS-LB 204', odometerKm: '48809', businessAssetSince: null };

  test.each(['48.809', '48,809', '48 809', '48809 km'])('reads the odometer value %s', (odometerKm) => {
    expect(schema.parse({ ...values, odometerKm }).odometerKm).toBe(48_809);
  });

  test.each([
    ['', 'Fill in this field.'],
    ['48809,5', 'Enter a whole number.'],
    ['-1', 'The number cannot be negative.'],
    ['10000000', 'Enter at most 9,999,999.'],
  ])('explains the odometer value "%s"', (odometerKm, expectedMessage) => {
    expect(getErrors(schema, { ...values, odometerKm })).toEqual({ odometerKm: expectedMessage });
  });

  test('stores the plate in upper case with single spaces', () => {
    expect(schema.parse({ ...values, plate: ' ms-lb   204 ' }).plate).toBe('MS-LB 204');
  });

  test('rejects a name of spaces', () => {
    expect(getErrors(schema, { ...values, name: '  ' })).toEqual({ name: 'Fill in this field.' });
  });

  test('names the limit of a name that is too long', () => {
    expect(getErrors(schema, { ...values, name: 'a'.repeat(201) })).toEqual({ name: 'Use at most 200 characters.' });
  });
});

describe('the company schema', () => {
  const schema = createCompanySchema(t);
  const values = {
    name: 'Brandt Design',
    postalAddress: '',
    commuteDistanceKm: '',
    chart: 'SKR04',
    expenseAccount: '',
    contraAccount: '',
    consultantNo: '',
    clientNo: '',
    fiscalYearStart: '2027-01-01',
  };

  test('accepts empty DATEV fields and an empty commute', () => {
    expect(schema.parse(values)).toEqual({ ...values, commuteDistanceKm: null });
  });

  test('reads a commute with a decimal comma', () => {
    expect(schema.parse({ ...values, commuteDistanceKm: '18,6' }).commuteDistanceKm).toBe(18.6);
  });

  test('removes spaces from DATEV numbers', () => {
    expect(schema.parse({ ...values, consultantNo: '29 098 ' }).consultantNo).toBe('29098');
  });

  test('reports the errors of all fields at once', () => {
    const errors = getErrors(schema, { ...values, name: '', commuteDistanceKm: '1.234', expenseAccount: '65x' });

    expect(Object.keys(errors)).toEqual(['name', 'commuteDistanceKm', 'expenseAccount']);
  });

  test('rejects a fiscal year that starts on 29 February', () => {
    expect(getErrors(schema, { ...values, fiscalYearStart: '2028-02-29' })).toHaveProperty('fiscalYearStart');
  });
});

describe('the partner schema', () => {
  const values = { name: 'müller gmbh', defaultPurpose: '' };

  test('rejects an existing name in another letter case', async () => {
    const { logbook } = await createTestDevice();
    findOrCreatePartner(logbook, 'Müller GmbH');

    expect(getErrors(createPartnerSchema(t, logbook), values)).toEqual({ name: t('records.errors.duplicatePartner') });
  });

  test('says if the existing partner is archived', async () => {
    const { logbook } = await createTestDevice();
    archiveRecord(logbook, 'partners', findOrCreatePartner(logbook, 'Müller GmbH').id);

    expect(getErrors(createPartnerSchema(t, logbook), values)).toEqual({ name: t('records.errors.archivedPartner') });
  });

  test('lets a partner keep its own name', async () => {
    const { logbook } = await createTestDevice();
    const { name } = findOrCreatePartner(logbook, 'Müller GmbH');

    expect(createPartnerSchema(t, logbook, name).parse(values)).toEqual({ name: 'müller gmbh', defaultPurpose: null });
  });
});
