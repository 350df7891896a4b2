import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { DRIVES } from '../../../dev/drives/drives';
import { replayDrive } from '../../../dev/drives/replayDrive';
import { addTrip, createTestDevice } from '../../../test/fixtures';
import { createRecordingDevice } from '../../../test/recordingDevice';
import { renderAppOffline } from '../../../test/renderApp';
import { findAndPress } from '../../../test/screenSteps';
import { getPreferences, updatePreferences } from '../../logbook/preferences';

test('acceptance check 7: the notification about an unsaved drive opens the paywall at a cold start', async () => {
  const device = await createTestDevice();
  times(20, () => addTrip(device.logbook));
  await replayDrive(device.services, device.runtime, DRIVES.town);
  device.services.notifications.tap('freeLimitReached');
  await renderAppOffline(device);
  expect(await screen.findByRole('heading', { name: /Subscription|Premium/ })).toBeOnTheScreen();
});

test('onboarding asks for the permissions in turn', async () => {
  const device = await createTestDevice();
  updatePreferences(device.logbook, { hasSeenPermissions: false });
  device.services.permissions.reset();
  await renderAppOffline(device);
  await findAndPress('Allow');
  expect(screen.getByRole('button', { name: 'Continue without recording' })).toBeOnTheScreen();
  await findAndPress('Allow');
  await findAndPress('Open settings');
  await findAndPress('Allow');
  expect(screen.getAllByText('Allowed')).toHaveLength(4);
  await findAndPress('Continue');
  expect(await screen.findByText('Auto-detect on')).toBeOnTheScreen();
});

test('a permission that was revoked in the background shows the banner on return', async () => {
  const { services } = await createTestDevice();
  await renderAppOffline({ services });
  await act(async () => services.appState.setForeground(false));
  services.permissions.setStates({ backgroundLocation: 'denied' });
  await act(async () => services.appState.setForeground(true));
  expect(screen.getByText('Recording is off')).toBeOnTheScreen();
});

test('opening the app with an expired session restarts the location updates', async () => {
  const { services, runtime } = await createTestDevice();
  runtime.sessionStore.setState({ isExpired: true });
  await renderAppOffline({ services });
  await waitFor(() => expect(services.location.request?.mode).toBe('idle'));
});

test('a manual trip shows its live km and is saved by Stop', async () => {
  const device = await createRecordingDevice();
  await renderAppOffline(device);
  await findAndPress('Start trip');
  expect(screen.getByText('Waiting for GPS…')).toBeOnTheScreen();
  await act(() => device.play(device.scenario.move(1.2, 50)));
  expect(screen.getByText('1.2 km')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Stop trip' })).toBeEnabled());
  await findAndPress('Stop trip');
  expect(screen.getByText('Trip saved: 1.2 km')).toBeOnTheScreen();
});

test('stopping a manual trip under the minimum length says so', async () => {
  await renderAppOffline(await createTestDevice());
  await findAndPress('Start trip');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Stop trip' })).toBeEnabled());
  await findAndPress('Stop trip');
  expect(screen.getByText('Not saved: the trip was shorter than your minimum of 0.5 km.')).toBeOnTheScreen();
});

test('a double tap on Start does not stop the trip again', async () => {
  await renderAppOffline(await createTestDevice());
  await findAndPress('Start trip');
  await findAndPress('Stop trip');
  expect(screen.getByText('Waiting for GPS…')).toBeOnTheScreen();
});

test('switching auto-detect off stops the location updates', async () => {
  const device = await createTestDevice();
  await renderAppOffline(device);
  await findAndPress(/^Auto-detect on/);
  await act(async () => fireEvent.press(screen.getByRole('switch', { name: /^Auto-detect trips/ })));
  expect(getPreferences(device.logbook).autoDetect).toBe(false);
  expect(device.services.location.request).toBeNull();
});
