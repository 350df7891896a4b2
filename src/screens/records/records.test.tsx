import { act, screen } from '@testing-library/react-native';
import { addTrip, addVehicle, createTestDevice, type TestDevice } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { findAndPress, typeText } from '../../../test/screenSteps';
import { findTripDefaults } from '../../logbook/preferences';
import { listPlainRecords } from '../../logbook/records/records';

async function openSettingsRows(device: TestDevice, ...rowNames: (string | RegExp)[]) {
  await renderApp(device);
  await findAndPress('Settings', 'tab');
  for (const name of rowNames) await findAndPress(name);
}

describe('Setup', () => {
  async function openSetup() {
    const device = await createTestDevice();
    device.logbook.database.executeScript('DELETE FROM vehicles; DELETE FROM companies; DELETE FROM outbox');
    await renderApp(device);
  }

  test('cannot be finished with empty fields', async () => {
    await openSetup();

    await findAndPress('Finish setup');

    expect(screen.getAllByText('Fill in this field.')).toHaveLength(4);
  });

  test('leads to Trips', async () => {
    await openSetup();
    typeText('Vehicle name', 'VW Golf');
    typeText('Number plate', 'ms-lb 204');
    typeText('Odometer', '48.809');
    typeText('Company name', 'Brandt Design');

    await findAndPress('Finish setup');

    expect(await screen.findByRole('tab', { name: 'Trips' })).toBeSelected();
  });
});

describe('the vehicle form', () => {
  test('saves the picked business asset date and shows it in the list', async () => {
    const device = await createTestDevice();
    await openSettingsRows(device, /^Vehicles/, /^VW Golf/, /^Business asset since/);
    await act(async () => device.services.dateTimePicker.pickValue('2026-07-01'));

    await findAndPress('Save');

    expect(await screen.findByText('Business asset since 1 Jul 2026')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await openSettingsRows(await createTestDevice(), /^Vehicles/, 'Add vehicle');
    typeText('Vehicle name', 'Fiat 500');

    await findAndPress('Back');
    await findAndPress('Keep editing');

    expect(screen.getByLabelText('Vehicle name')).toHaveDisplayValue('Fiat 500');
  });

  test('shows a failed save and keeps the typed text', async () => {
    const device = await createTestDevice();
    await openSettingsRows(device, /^Vehicles/, /^VW Golf/);
    typeText('Vehicle name', 'Golf');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device.logbook.database.executeScript('PRAGMA query_only = ON');

    await findAndPress('Save');

    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Vehicle name')).toHaveDisplayValue('Golf');
  });

  test('makes a vehicle the default for new trips', async () => {
    const device = await createTestDevice();
    const { id } = addVehicle(device.logbook, { name: 'Fiat 500' });

    await openSettingsRows(device, /^Vehicles/, /^Fiat 500/, 'Use for new trips');

    expect(findTripDefaults(device.logbook)?.vehicleId).toBe(id);
  });

  test('offers to undo archiving', async () => {
    const device = await createTestDevice();
    addVehicle(device.logbook, { name: 'Fiat 500' });
    await openSettingsRows(device, /^Vehicles/, /^Fiat 500/, /^Archive/);

    await findAndPress('Undo');

    expect(listPlainRecords(device.logbook, 'vehicles')).toMatchObject([{ archived: false }, { archived: false }]);
  });
});

describe('the company form', () => {
  test('switches the usual accounts with the chart', async () => {
    await openSettingsRows(await createTestDevice(), /^Companies/, /^Brandt Design/);

    await findAndPress('SKR03', 'radio');

    expect(screen.getByLabelText('Contra account')).toHaveDisplayValue('1890');
  });

  test('does not refill a cleared account when the chart changes', async () => {
    const device = await createTestDevice();
    await openSettingsRows(device, /^Companies/, /^Brandt Design/);
    typeText('Contra account', '');

    await findAndPress('SKR03', 'radio');
    await findAndPress('Save');

    expect(listPlainRecords(device.logbook, 'companies')).toMatchObject([{ chart: 'SKR03', contraAccount: '' }]);
  });

  test('fills in the commute from the recorded trips on request', async () => {
    const device = await createTestDevice();
    addTrip(device.logbook, { category: 'commute', gpsKm: 18.6 });

    await openSettingsRows(device, /^Companies/, /^Brandt Design/, /from your trips/);

    expect(screen.getByLabelText('Commute, one way')).toHaveDisplayValue('18.6');
  });
});
