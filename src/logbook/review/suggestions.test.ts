import { addCompany, addTrip, createTestDevice } from '../../../test/fixtures';
import { buildRoute, CLIENT, HOME, OFFICE, SECOND_CLIENT, SUPERMARKET } from '../../../test/routeFixtures';
import type { Trip } from '../../domain/trip';
import { writeDraft } from '../trips/draftStore';
import { findOrCreatePartner } from '../records/partners';
import { savePlainRecord } from '../records/records';
import { findSuggestion } from './suggestions';
import { getTrip } from '../trips/tripStore';

/** Creates a logbook with a finalised visit to the client and its return trip, on 4 January. */
async function createHistory() {
  const device = await createTestDevice();
  const { logbook } = device;
  const partner = findOrCreatePartner(logbook, 'Kranich GmbH');
  const visit = { category: 'business', purpose: 'Workshop', partnerId: partner.id, status: 'finalised' } as const;
  addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-04T09:00'), ...visit });
  addTrip(logbook, { ...buildRoute(CLIENT, HOME, '01-04T12:00'), ...visit });
  const suggestFor = (fields: Partial<Trip>) => findSuggestion(logbook, addTrip(logbook, fields));
  return { ...device, partner, visit, suggestFor };
}

test('a trip on a known route gets the values of the last one', async () => {
  const { suggestFor, partner, company } = await createHistory();

  expect(suggestFor(buildRoute(HOME, CLIENT, '01-11T09:00'))).toEqual({
    category: 'business',
    purpose: 'Workshop',
    partnerId: partner.id,
    partnerName: 'Kranich GmbH',
    companyId: company.id,
    newCompanyName: '',
    reason: 'sameRoute',
  });
});

test('a suggestion leaves the trip unclassified', async () => {
  const { logbook } = await createHistory();
  const draft = addTrip(logbook, buildRoute(HOME, CLIENT, '01-11T09:00'));
  findSuggestion(logbook, draft);

  expect(getTrip(logbook, draft.id)).toEqual(draft);
});

test('a known destination is recognised from a new start', async () => {
  const { suggestFor } = await createHistory();

  expect(suggestFor(buildRoute(OFFICE, CLIENT, '01-11T09:00'))).toMatchObject({ reason: 'sameDestination' });
});

test.each([
  [150, 'Workshop'],
  [300, undefined],
])('parking %d m from the known destination suggests the purpose %s', async (distanceMeters, expectedPurpose) => {
  const { suggestFor } = await createHistory();
  const parkingSpace = { ...CLIENT, lat: CLIENT.lat + distanceMeters / 111_195 };

  expect(suggestFor(buildRoute(HOME, parkingSpace, '01-11T09:00'))?.purpose).toBe(expectedPurpose);
});

test('of two neighbouring clients, the one with the same address is suggested', async () => {
  const { logbook, suggestFor, visit } = await createHistory();
  const neighbour = { ...CLIENT, lat: CLIENT.lat + 0.001, address: 'Hafenweg 40, 48155 Münster' };
  const partnerId = findOrCreatePartner(logbook, 'Nordlicht').id;
  addTrip(logbook, { ...buildRoute(HOME, neighbour, '01-05T09:00'), ...visit, partnerId });

  expect(suggestFor(buildRoute(HOME, CLIENT, '01-11T09:00'))?.partnerName).toBe('Kranich GmbH');
});

test('the way back gets the purpose of the way there, not that of an earlier visit', async () => {
  const { logbook, suggestFor, visit } = await createHistory();
  addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-11T08:00'), ...visit, purpose: 'Handover', status: 'draft' });

  expect(suggestFor(buildRoute(CLIENT, HOME, '01-11T10:00'))).toMatchObject({ purpose: 'Handover', reason: 'wayBack' });
});

test('the way back has a suggestion while the way there is still unclassified', async () => {
  const { logbook, suggestFor } = await createHistory();
  addTrip(logbook, buildRoute(OFFICE, CLIENT, '01-11T08:00'));

  expect(suggestFor(buildRoute(CLIENT, OFFICE, '01-11T10:00'))?.purpose).toBe('Workshop');
});

test('a trip home from an unknown start does not inherit an earlier client', async () => {
  const { suggestFor } = await createHistory();

  expect(suggestFor(buildRoute(SUPERMARKET, HOME, '01-11T10:00'))).toBeUndefined();
});

test('a trip home does not inherit the last client of an earlier tour', async () => {
  const { logbook, suggestFor, visit } = await createHistory();
  addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-05T09:00'), ...visit });
  addTrip(logbook, { ...buildRoute(CLIENT, SECOND_CLIENT, '01-05T11:00'), ...visit });
  addTrip(logbook, { ...buildRoute(SECOND_CLIENT, HOME, '01-05T14:00'), ...visit });

  expect(suggestFor(buildRoute(SUPERMARKET, HOME, '01-11T10:00'))).toBeUndefined();
});

test('a trip to the saved office does not inherit an earlier client', async () => {
  const { logbook, suggestFor, visit } = await createHistory();
  const office = { ...OFFICE, id: 'office', name: 'Office', kind: 'office', radiusMeters: 150 } as const;
  savePlainRecord(logbook, 'savedLocations', { ...office, deleted: false });
  addTrip(logbook, { ...buildRoute(CLIENT, OFFICE, '01-05T11:00'), ...visit });

  expect(suggestFor(buildRoute(SUPERMARKET, OFFICE, '01-11T10:00'))).toBeUndefined();
});

test('a circular trip gets no suggestion', async () => {
  const { logbook, suggestFor, visit } = await createHistory();
  addTrip(logbook, { ...buildRoute(HOME, HOME, '01-05T09:00'), ...visit });

  expect(suggestFor(buildRoute(HOME, HOME, '01-11T10:00'))).toBeUndefined();
});

test('an archived partner is not suggested', async () => {
  const { logbook, suggestFor, partner } = await createHistory();
  savePlainRecord(logbook, 'partners', { ...partner, archived: true });

  expect(suggestFor(buildRoute(HOME, CLIENT, '01-11T09:00'))).toBeUndefined();
});

test.each([
  [false, 'Brandt Foto'],
  [true, ''],
])('with archived = %s, the company of the last visit is proposed as "%s"', async (archived, expectedName) => {
  const { logbook, suggestFor, visit } = await createHistory();
  const companyId = addCompany(logbook, { name: 'Brandt Foto', archived }).id;
  addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-05T09:00'), ...visit, companyId });

  expect(suggestFor(buildRoute(HOME, CLIENT, '01-11T09:00'))?.newCompanyName).toBe(expectedName);
});

test('the purpose and company that the user entered are kept', async () => {
  const { logbook, suggestFor } = await createHistory();
  const entered = { purpose: 'Photo shoot', companyId: addCompany(logbook, { name: 'Brandt Foto' }).id };

  expect(suggestFor({ ...buildRoute(HOME, CLIENT, '01-11T09:00'), ...entered })).toMatchObject(entered);
});

test('a draft with another partner gets no suggestion', async () => {
  const { logbook, suggestFor } = await createHistory();
  const partnerId = findOrCreatePartner(logbook, 'Nordlicht').id;

  expect(suggestFor({ ...buildRoute(HOME, CLIENT, '01-11T09:00'), partnerId })).toBeUndefined();
});

test('a draft with uncommitted text gets no suggestion', async () => {
  const { logbook } = await createHistory();
  const draft = addTrip(logbook, buildRoute(HOME, CLIENT, '01-11T09:00'));
  writeDraft(logbook, draft.id, { purpose: 'Pho' });

  expect(findSuggestion(logbook, draft)).toBeUndefined();
});
