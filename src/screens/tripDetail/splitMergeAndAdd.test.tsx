import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { listAllTrips } from '../../../dev/drives/recordFixes';
import { addTrip, createTestDevice } from '../../../test/fixtures';
import { renderAppOffline } from '../../../test/renderApp';
import { saveHome } from '../../../test/reviewFixtures';
import { buildRoute, CLIENT, HOME } from '../../../test/routeFixtures';
import { findAndPress, openTrip, pressButton, typeText } from '../../../test/screenSteps';
import { encodeRoute } from '../../domain/route';

async function renderTrips(...tripFields) {
  const device = await createTestDevice();
  tripFields.forEach((fields) => addTrip(device.logbook, fields));
  saveHome(device.logbook);
  await renderAppOffline(device);
  return device;
}

async function fillManualTrip() {
  pressButton('More actions');
  pressButton('Add a past trip');
  fireEvent.press(await screen.findByRole('button', { name: 'Start address: Home' }));
  typeText('End address', 'Markt 3, Warendorf');
  typeText('Distance, one way', '18,6');
}

test('Split shows both parts and stores them at the chosen point', async () => {
  const { logbook } = await renderTrips({ simplifiedRoute: encodeRoute([HOME, CLIENT]) });
  await openTrip();
  pressButton('Split');
  pressButton('100 metres later');
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(screen.getByText('5.6 km')).toBeOnTheScreen();
  expect(screen.getByText('4.4 km')).toBeOnTheScreen();

  await findAndPress('Split into two trips');
  expect(listAllTrips(logbook)).toMatchObject([{ gpsKm: 5.6 }, { gpsKm: 4.4 }]);
});

test('Split waits for a half-typed partner name', async () => {
  await renderTrips({});
  await openTrip();
  typeText('Business partner', 'Nordl');
  pressButton('Split');

  expect(screen.getByText('Finish or clear your unfinished entry first.')).toBeOnTheScreen();
  expect(screen.queryByRole('slider')).toBeNull();
});

test('Merge shows the merged trip with the text that was being typed', async () => {
  await renderTrips({}, { ...buildRoute(CLIENT, HOME, '01-11T09:26'), purpose: 'Delivery' });
  await openTrip();
  typeText('Purpose', 'Kickoff');
  pressButton('Merge');
  pressButton('Merge with next trip');

  expect(screen.getByText('20.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Kickoff / Delivery');
});

test('Merge says why an adjacent trip cannot be merged', async () => {
  await renderTrips({}, { ...buildRoute(CLIENT, HOME, '01-11T09:26'), status: 'reviewed', category: 'private' });
  await openTrip();
  pressButton('Merge');

  expect(screen.getByText('Only drafts can be merged.')).toBeOnTheScreen();
});

test('a past trip is added with its return trip', async () => {
  const { logbook } = await renderTrips({});
  await fillManualTrip();
  fireEvent.press(screen.getByRole('switch', { name: /^Return trip/ }));
  pressButton('Add both trips');

  expect(await screen.findByText('Both trips added as drafts')).toBeOnTheScreen();
  expect(listAllTrips(logbook).slice(1)).toMatchObject([
    { origin: 'manual', gpsKm: 18.6, startAddress: HOME.address, startLat: HOME.lat },
    { origin: 'manual', gpsKm: 18.6, endAddress: HOME.address, endLat: HOME.lat },
  ]);
});

test('an arrival in the future is refused beside its field', async () => {
  const { logbook, services } = await renderTrips({});
  await fillManualTrip();
  pressButton(/^Arrival/);
  act(() => services.dateTimePicker.pickValue('12:30'));
  pressButton('Add trip');

  expect(await screen.findByText('The trip must already be over.')).toBeOnTheScreen();
  expect(listAllTrips(logbook)).toHaveLength(1);
});

test('a return trip beyond the free limit opens the paywall and keeps the form', async () => {
  const { logbook } = await renderTrips(...times(19, () => ({})));
  await fillManualTrip();
  fireEvent.press(screen.getByRole('switch', { name: /^Return trip/ }));
  pressButton('Add both trips');
  await waitFor(() => expect(screen.getByRole('heading', { name: 'Subscription' })).toBeOnTheScreen());
  pressButton('Back');

  expect(screen.getByLabelText('End address')).toHaveDisplayValue('Markt 3, Warendorf');
  expect(listAllTrips(logbook)).toHaveLength(19);
});

test('leaving a filled form asks first', async () => {
  await renderTrips({});
  await fillManualTrip();
  pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
