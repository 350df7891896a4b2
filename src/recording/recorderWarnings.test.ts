import { millisecondsInHour } from 'date-fns/constants';
import times from 'lodash/times';
import { addTrip } from '../../test/fixtures';
import { createRecordingDevice } from '../../test/recordingDevice';
import type { PermissionStates } from '../domain/permissions';
import { storeAccountPlan } from '../logbook/entitlement';
import { updatePreferences } from '../logbook/preferences';

async function createDeviceWithTrips(tripCount: number) {
  const device = await createRecordingDevice();
  times(tripCount, () => addTrip(device.logbook));
  return device;
}

describe('free limit', () => {
  test('acceptance check 7: the 21st drive is not saved, and a notification opens the paywall', async () => {
    const { scenario, play, services, listTrips } = await createDeviceWithTrips(20);
    await play(scenario.move(3, 50).rest(7));
    expect(listTrips()).toHaveLength(20);
    expect([...services.notifications.shown.values()]).toMatchObject([{ target: { type: 'subscription' } }]);
  });

  test('a trip that started within the limit is saved', async () => {
    const { scenario, play, logbook, listTrips } = await createDeviceWithTrips(19);
    await play(scenario.move(3, 50));
    addTrip(logbook);
    await play(scenario.rest(7));
    expect(listTrips().filter(({ status }) => status === 'draft')).toHaveLength(21);
  });

  test('two drives in one batch do not both get the last free trip', async () => {
    const { scenario, services, listTrips } = await createDeviceWithTrips(19);
    scenario.move(3, 50).rest(7).move(3, 50).rest(7);
    services.clock.setTime(scenario.time);
    await services.location.emitFixes(scenario.fixes);
    expect(listTrips()).toHaveLength(20);
  });

  test('going Premium during the drive keeps all of it', async () => {
    const { scenario, play, logbook, listTrips } = await createDeviceWithTrips(20);
    await play(scenario.move(3, 50));
    storeAccountPlan(logbook, { freeTripsUsed: 20, premiumUntil: scenario.time + millisecondsInHour });
    await play(scenario.move(2, 50).rest(7));
    expect(listTrips().at(-1)).toMatchObject({ status: 'draft', gpsKm: 5 });
  });

  test('a manual start is refused at the limit', async () => {
    const { workspace } = await createDeviceWithTrips(20);
    expect(await workspace.recorder.startTrip()).toBe('freeLimitReached');
  });

  test('the user is warned at 5, 1 and 0 trips left', async () => {
    const { scenario, play, services } = await createDeviceWithTrips(13);
    const titles: (string | undefined)[] = [];
    for (let driveCount = 0; driveCount < 7; driveCount += 1) {
      await play(scenario.move(1, 40).rest(7, { intervalMs: 30_000 }));
      titles.push(services.notifications.shown.get('freeTripsLow')?.title);
      await services.notifications.cancelAll();
    }
    expect(titles).toEqual([
      undefined,
      '5 free trips left',
      undefined,
      undefined,
      undefined,
      '1 free trip left',
      'That was your last free trip',
    ]);
  });
});

describe('permissions', () => {
  test.each<Partial<PermissionStates>>([
    { backgroundLocation: 'denied' },
    { preciseLocation: 'denied' },
    { isLocationEnabled: false },
  ])('%p closes the open trip at its last fix, stops the updates and notifies', async (states) => {
    const { scenario, play, services, workspace, listTrips, listShownIds } = await createRecordingDevice();
    await play(scenario.move(3, 50));
    services.permissions.setStates(states);
    await workspace.recorder.refresh();
    expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: 3, endAt: scenario.time }]);
    expect(services.location.request).toBeNull();
    expect(listShownIds()).toContain('permissionLost');
  });

  test('an error of the location task checks the permissions', async () => {
    const { services, listShownIds } = await createRecordingDevice();
    services.permissions.setStates({ backgroundLocation: 'denied' });
    await services.location.emitEvent({ type: 'error' });
    expect(listShownIds()).toEqual(['permissionLost']);
  });

  test('a transient error does not end the trip', async () => {
    const { scenario, play, services, listTripKm } = await createRecordingDevice();
    await play(scenario.move(3, 50));
    await services.location.emitEvent({ type: 'error' });
    await play(scenario.move(3, 50).rest(7));
    expect(listTripKm()).toEqual([6]);
  });

  test('granting the permission again restarts the updates and removes the notification', async () => {
    const { services, workspace, listShownIds } = await createRecordingDevice();
    services.permissions.setStates({ backgroundLocation: 'denied' });
    await workspace.recorder.refresh();
    services.permissions.setStates({ backgroundLocation: 'granted' });
    await workspace.recorder.resume();
    expect(services.location.request?.mode).toBe('idle');
    expect(listShownIds()).toEqual([]);
  });

  test('a manual start is refused without them', async () => {
    const { services, workspace } = await createRecordingDevice();
    services.permissions.reset();
    expect(await workspace.recorder.startTrip()).toBe('permissionMissing');
  });
});

describe('location mode', () => {
  test('is high accuracy from the first fast fix, and low power again after the trip', async () => {
    const { scenario, play, services } = await createRecordingDevice();
    await play(scenario.move(0.05, 36));
    expect(services.location.request?.mode).toBe('tracking');
    await play(scenario.move(3, 50).rest(7));
    expect(services.location.request?.mode).toBe('idle');
  });

  test('is high accuracy after an inaccurate fix that has left the parked position', async () => {
    const { scenario, play, services } = await createRecordingDevice();
    await play(scenario.skip(1, 0.5).rest(0.1, { accuracy: 300 }));
    expect(services.location.request?.mode).toBe('tracking');
  });

  test('is low power again five minutes after a false alarm', async () => {
    const { scenario, play, services } = await createRecordingDevice();
    await services.location.emitEvent({ type: 'parkedAreaLeft' });
    expect(services.location.request?.mode).toBe('tracking');
    await play(scenario.rest(5));
    expect(services.location.request).toMatchObject({ mode: 'idle', parkedPosition: { lat: 51.981, lon: 7.786 } });
  });

  test('a refused start is reported until a retry succeeds', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const { services, workspace } = await createRecordingDevice();
    services.location.rejectsStart = true;
    await workspace.recorder.resume();
    expect(workspace.recorder.status.getState().hasStartFailed).toBe(true);
    services.location.rejectsStart = false;
    await workspace.recorder.refresh();
    expect(workspace.recorder.status.getState().hasStartFailed).toBe(false);
    warnSpy.mockRestore();
  });
});

describe('interruptions', () => {
  test('opening the app two hours after a last fix at 30 km/h ends the trip at that fix', async () => {
    const { scenario, play, workspace, listTrips } = await createRecordingDevice();
    const endAt = scenario.move(3, 30, { intervalMs: 1000 }).time;
    await play(scenario.skip(120));
    await workspace.recorder.resume();
    expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: 3, endAt }]);
  });

  test('the first fix nine hours into an open trip closes it and tells the user', async () => {
    const { scenario, play, restartRecorder, listTrips, listShownIds } = await createRecordingDevice();
    await play(scenario.move(3, 50).skip(540, 20));
    restartRecorder();
    await play(scenario.rest(1, { intervalMs: 60_000 }));
    expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: 3 }]);
    expect(listShownIds()).toContain('interrupted');
  });

  test('fixes that cease after parking are no interruption', async () => {
    const { scenario, play, workspace } = await createRecordingDevice();
    await play(scenario.move(3, 50).rest(1).skip(540));
    await workspace.recorder.resume();
    expect(workspace.recorder.status.getState().warning).toBeNull();
  });

  test('fixes with 2,500 m accuracy close the open trip and warn until a usable fix arrives', async () => {
    const { scenario, play, workspace, listTrips, listShownIds } = await createRecordingDevice();
    await play(scenario.move(3, 50).move(6, 50, { accuracy: 2500 }));
    expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: 3 }]);
    expect(listShownIds()).toContain('imprecise');
    await play(scenario.rest(0.1));
    expect(workspace.recorder.status.getState().warning).toBeNull();
  });

  test.each([
    { platform: 'android', expectedIds: ['restartNeeded'] },
    { platform: 'ios', expectedIds: [] },
  ])('a task run after a reboot on $platform shows $expectedIds', async ({ platform, expectedIds }) => {
    const { scenario, play, services, restartRecorder, listShownIds } = await createRecordingDevice({
      device: { platform },
    });
    services.appState.setForeground(false);
    services.location.uptimeMs = 60_000;
    restartRecorder();
    await play(scenario);
    expect(listShownIds()).toEqual(expectedIds);
  });
});

describe('watchdog', () => {
  async function getPostponementHours(intervalMs: number): Promise<number> {
    const { scenario, play, services } = await createRecordingDevice();
    const getDueAt = () => services.notifications.scheduled.get('watchdog')?.dueAt ?? NaN;
    const dueAtBefore = getDueAt();
    services.appState.setForeground(false);
    await play(scenario.rest(150, { intervalMs }));
    return Math.round((getDueAt() - dueAtBefore) / millisecondsInHour);
  }

  test('is postponed hourly while fixes arrive', async () => {
    expect(await getPostponementHours(60_000)).toBe(2);
  });

  test('is not postponed by throttled fixes', async () => {
    expect(await getPostponementHours(15 * 60_000)).toBe(0);
  });

  test('is cancelled when recording is switched off', async () => {
    const { services, logbook, workspace } = await createRecordingDevice();
    updatePreferences(logbook, { autoDetect: false });
    await workspace.recorder.refresh();
    expect(services.notifications.scheduled.size).toBe(0);
  });
});
