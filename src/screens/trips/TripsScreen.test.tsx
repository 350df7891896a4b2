import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { addCompany, addTrip, addVehicle, createTestDevice } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { addClientVisit, saveHome } from '../../../test/reviewFixtures';
import { buildRoute, CLIENT, HOME, SUPERMARKET } from '../../../test/routeFixtures';
import { pressButton } from '../../../test/screenSteps';
import { storeAccountPlan } from '../../logbook/entitlement';

const queryRow = (destination: string) => screen.queryByRole('button', { name: new RegExp(`to ${destination}`) });

test('the empty list shows its text and leads to adding a past trip', async () => {
  await renderApp(await createTestDevice());
  expect(screen.getByText("No trips yet – drive and they'll appear here")).toBeOnTheScreen();

  pressButton('Add a past trip');

  expect(await screen.findByLabelText('Start address')).toBeOnTheScreen();
});

test('adding a trip opens the paywall when the free trips are used up', async () => {
  const device = await createTestDevice();
  addTrip(device.logbook);
  storeAccountPlan(device.logbook, { freeTripsUsed: 20, premiumUntil: null });
  await renderApp(device);
  expect(screen.getByText('0 of 20 free trips left')).toBeOnTheScreen();

  pressButton('More actions');
  pressButton('Add a past trip');

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
});

test('a row shows the saved location, coordinates for a missing address, the legal km and the countdown', async () => {
  const device = await createTestDevice();
  saveHome(device.logbook);
  device.services.network.setOnline(false);
  device.services.geocoder.outcome = 'fails';
  const route = buildRoute(HOME, CLIENT, '01-08T09:00');
  addTrip(device.logbook, { ...route, endAddress: '', odoStart: 100, odoEnd: 112, origin: 'manual' });
  await renderApp(device);

  const expectedName =
    '09:00 – 09:20 · 20 min, from Home to 51.95160, 7.64120, 12.0 km, Unclassified, Draft, Due in 4 days, Manual, Sync error';
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('each day has a heading with its total', async () => {
  const device = await createTestDevice();
  addTrip(device.logbook, { ...buildRoute(HOME, CLIENT, '01-10T09:00'), gpsKm: 12.3 });
  addTrip(device.logbook, { ...buildRoute(CLIENT, HOME, '01-10T12:00'), gpsKm: 12.4 });
  await renderApp(device);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByText('24.7 km')).toBeOnTheScreen();
});

test('the countdown advances when the app returns on a later day', async () => {
  const device = await createTestDevice();
  addTrip(device.logbook);
  await renderApp(device);

  await act(async () => device.services.appState.setForeground(false));
  device.services.clock.advanceTime(7 * millisecondsInDay);
  await act(async () => device.services.appState.setForeground(true));

  expect(screen.getByText('Oldest is due today')).toBeOnTheScreen();
});

test.each([
  ['Status', 'Draft'],
  ['Vehicle', 'Kangoo'],
  ['Company', 'Brandt Foto'],
])('the %s filter keeps only the trips of "%s"', async (filterTitle, optionName) => {
  const device = await createTestDevice();
  const { logbook } = device;
  addClientVisit(logbook);
  addTrip(logbook, {
    ...buildRoute(HOME, SUPERMARKET, '01-10T09:00'),
    vehicleId: addVehicle(logbook, { name: 'Kangoo' }).id,
    companyId: addCompany(logbook, { name: 'Brandt Foto' }).id,
  });
  await renderApp(device);
  expect(queryRow('Hafenweg')).toBeOnTheScreen();

  pressButton(new RegExp(`^${filterTitle}:`));
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${optionName}`) }));

  expect(queryRow('Hafenweg')).toBeNull();
  expect(queryRow('Orkotten')).toBeOnTheScreen();
});

test('a search without a match offers to show all trips again', async () => {
  const device = await createTestDevice();
  addClientVisit(device.logbook);
  await renderApp(device);

  pressButton('Search trips');
  fireEvent.changeText(screen.getByLabelText('Search trips'), 'Gelsenkirchen');
  expect(await screen.findByText('No matching trips')).toBeOnTheScreen();
  pressButton('Show all trips');

  await waitFor(() => expect(queryRow('Hafenweg')).toBeOnTheScreen());
});

test('a preset from Exports filters the list until its chip is removed', async () => {
  const device = await createTestDevice();
  addClientVisit(device.logbook);
  addTrip(device.logbook, { ...buildRoute(HOME, SUPERMARKET, '01-10T09:00'), category: 'private', status: 'reviewed' });
  await renderApp(device);

  fireEvent.press(screen.getByRole('tab', { name: 'Exports' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Show' }));
  const presetChip = await screen.findByRole('button', { name: /^Remove filter: .*1 Jan 2027 – 31 Jan 2027/ });
  expect(queryRow('Hafenweg')).toBeNull();
  fireEvent.press(presetChip);

  expect(queryRow('Hafenweg')).toBeOnTheScreen();
});

test('pull to refresh starts a sync', async () => {
  const device = await createTestDevice();
  addTrip(device.logbook);
  await renderApp(device);
  const requestSync = jest.spyOn(device.workspace.syncEngine, 'requestSync');

  await act(async () => screen.getByTestId('trip-list').props.refreshControl.props.onRefresh());

  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('a notice appears when the device goes offline', async () => {
  const device = await createTestDevice();
  await renderApp(device);

  await act(async () => device.services.network.setOnline(false));

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});
