import { addFinalisedTrip, JANUARY } from '../../../test/exportFixtures';
import { addCompany, addTrip, addVehicle, createTestDevice } from '../../../test/fixtures';
import { getCalendarPeriod } from '../../domain/periods';
import { calculateCategoryPercentages } from '../../domain/totals';
import { confirmCommuteDistance } from './commutes';
import { getOverview } from './overview';

let logbook;
let company;

beforeEach(async () => {
  ({ logbook, company } = await createTestDevice());
});

test('counts classified trips of any status, and unclassified ones separately', () => {
  addFinalisedTrip(logbook);
  addTrip(logbook, { category: 'commute', gpsKm: 5 });
  addTrip(logbook, { category: 'private', gpsKm: 2 });
  addTrip(logbook, { gpsKm: 7.5 });

  const { totals, categories } = getOverview(logbook, JANUARY, null);

  expect(totals).toEqual({ tripCount: 3, kmTenths: 170, amountCents: 450 });
  expect(categories.unclassified).toEqual({ tripCount: 1, kmTenths: 75, amountCents: 0 });
});

test('ignores a trip that is being recorded', () => {
  addTrip(logbook, { status: 'recording' });

  expect(getOverview(logbook, JANUARY, null).categories.unclassified.tripCount).toBe(0);
});

test('uses the odometer km of a trip that has both values', () => {
  addFinalisedTrip(logbook, { gpsKm: 10.4, odoStart: 100, odoEnd: 112 });

  expect(getOverview(logbook, JANUARY, null).totals).toMatchObject({ kmTenths: 120, amountCents: 360 });
});

test.each(['2026-12-31T23:40+01:00', '2026-01-01T00:10+01:00'])('counts a trip at %s once, in 2026', (startTime) => {
  addFinalisedTrip(logbook, { startTime, endAt: Date.parse(startTime) + 40 * 60_000 });

  const tripCounts = [-1, 0, 1].map(
    (offset) => getOverview(logbook, getCalendarPeriod('year', '2026-06-01', offset), null).totals.tripCount,
  );

  expect(tripCounts).toEqual([0, 1, 0]);
});

test('splits the expenses by company, most km first', () => {
  addFinalisedTrip(logbook);
  addFinalisedTrip(logbook, { gpsKm: 20, companyId: addCompany(logbook, { name: 'Brandt Fotografie' }).id });

  const { companies } = getOverview(logbook, JANUARY, null);

  expect(companies.map(({ record, totals }) => [record.name, totals.amountCents])).toEqual([
    ['Brandt Fotografie', 600],
    ['Brandt Design', 300],
  ]);
});

test('applies the company filter to the totals, but not to a vehicle’s business share', () => {
  addFinalisedTrip(logbook);
  addFinalisedTrip(logbook, { category: 'private', gpsKm: 30, companyId: addCompany(logbook).id });

  const { totals, vehicles } = getOverview(logbook, JANUARY, company.id);

  expect(totals.kmTenths).toBe(100);
  expect(calculateCategoryPercentages(vehicles[0].categories).business).toBe(25);
});

test('gives percentages that add up to 100', () => {
  ['business', 'commute', 'private'].forEach((category) => addFinalisedTrip(logbook, { category }));

  const percentages = calculateCategoryPercentages(getOverview(logbook, JANUARY, null).categories);

  expect(percentages).toEqual({ business: 34, commute: 33, private: 33 });
});

test('sums business km per partner', () => {
  addFinalisedTrip(logbook, { partnerName: 'Kranich' });
  addFinalisedTrip(logbook, { partnerName: 'Kranich', gpsKm: 2.5 });
  addFinalisedTrip(logbook, { category: 'private' });

  const { partners } = getOverview(logbook, JANUARY, null);

  expect(partners.map(({ record, totals }) => [record.name, totals.kmTenths])).toEqual([['Kranich', 125]]);
});

test('gives a business asset km but neither amount nor allowance', () => {
  const asset = addVehicle(logbook, { businessAssetSince: '2027-01-01' });
  addFinalisedTrip(logbook, { vehicleId: asset.id });
  addFinalisedTrip(logbook, { vehicleId: asset.id, category: 'commute' });

  expect(getOverview(logbook, JANUARY, null)).toMatchObject({
    totals: { kmTenths: 200, amountCents: 0 },
    commutes: [],
    businessAssets: [asset],
  });
});

test('proposes a commute distance, and gives no allowance before it is confirmed', () => {
  addFinalisedTrip(logbook, { category: 'commute', gpsKm: 18.6 });

  expect(getOverview(logbook, JANUARY, null).commutes).toMatchObject([{ oneWayKm: 18.6, allowance: null }]);
});

test.each([
  ['there and back', 2, 1116, 684],
  ['there and back twice', 4, 2232, 684],
  ['one direction', 1, 558, 342],
])('compares 18.6 km %s with the statutory allowance', (_, tripCount, calculatedCents, allowanceCents) => {
  for (let index = 0; index < tripCount; index += 1) addFinalisedTrip(logbook, { category: 'commute', gpsKm: 18.6 });
  confirmCommuteDistance(logbook, getOverview(logbook, JANUARY, null).commutes[0]);

  const [commutes] = getOverview(logbook, JANUARY, null).commutes;

  expect(commutes).toMatchObject({ calculatedCents, allowance: { dayCount: 1, amountCents: allowanceCents } });
});
