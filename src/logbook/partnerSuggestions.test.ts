import { addTrip, createTestDevice } from '../../test/fixtures';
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
