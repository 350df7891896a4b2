import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addFinalisedTrip } from '../../../test/exportFixtures';
import { addTrip, createTestDevice } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  addFinalisedTrip(device.logbook);
});

async function openTab(name) {
  await renderApp(device);
  fireEvent.press(screen.getByRole('tab', { name }));
}

test('two quick presses open one share sheet', async () => {
  await openTab('Exports');
  const button = screen.getByRole('button', { name: 'Create and share' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(screen.getByText('Creating the file…')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByText('Create and share')).toBeOnTheScreen());
  expect(device.services.files.sharedFiles.map(({ name }) => name)).toEqual([
    'Logbook_Brandt-Design_2027-01-01_2027-01-31.pdf',
  ]);
});

test('"Show" lists the trips that the export leaves out', async () => {
  addTrip(device.logbook, { gpsKm: 23.8 });
  await openTab('Exports');

  fireEvent.press(screen.getByRole('button', { name: 'Show' }));

  expect(await screen.findByRole('button', { name: /23\.8\skm.*Draft/ })).toBeOnTheScreen();
  expect(screen.getAllByTestId('trip-row')).toHaveLength(1);
});

test('each bar of the graph has a text alternative', async () => {
  await openTab('Overview');

  expect(screen.getByLabelText(/^4 Jan 2027 – 10 Jan 2027: Business 10\.0\skm, Commute 0\.0\skm/)).toBeOnTheScreen();
});

test('a launch deletes old export files', async () => {
  await device.services.files.writeExportFile('Trips.csv', 'Date');

  await renderApp(device);

  expect(device.services.files.storedFiles.size).toBe(0);
});

test('Overview moves on to the new month when the app returns after a month end', async () => {
  await openTab('Overview');

  await act(async () => device.services.appState.setForeground(false));
  device.services.clock.setTime(Date.parse('2027-02-01T09:00+01:00'));
  await act(async () => device.services.appState.setForeground(true));

  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});
