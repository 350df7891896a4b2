import { addTrip, createTestDevice } from '../../../test/fixtures';
import { findOrCreatePartner } from './partners';
import { getPartnerSuggestions } from './partnerSuggestions';

test('the partner of a recent trip is suggested first', async () => {
  const { logbook } = await createTestDevice();
  findOrCreatePartner(logbook, 'Kranich GmbH');
  addTrip(logbook, { partnerId: findOrCreatePartner(logbook, 'Kraus AG').id });

  expect(getPartnerSuggestions(logbook, 'kra').partners).toMatchObject([
    { name: 'Kraus AG' },
    { name: 'Kranich GmbH' },
  ]);
});

test('a complete name is known and not suggested again', async () => {
  const { logbook } = await createTestDevice();
  findOrCreatePartner(logbook, 'Kranich GmbH');

  expect(getPartnerSuggestions(logbook, 'kranich gmbh')).toEqual({ partners: [], isKnownName: true });
});

test('a name with a doubled space creates no second partner', async () => {
  const { logbook } = await createTestDevice();
  const partner = findOrCreatePartner(logbook, 'Kranich GmbH');

  expect(findOrCreatePartner(logbook, 'Kranich  GmbH').id).toBe(partner.id);
});
