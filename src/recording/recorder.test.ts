import { millisecondsInMinute } from 'date-fns/constants';
import { DRIVES } from '../../dev/drives/drives';
import { replayDrive } from '../../dev/drives/replayDrive';
import { addCompany, addVehicle } from '../../test/fixtures';
import { createRecordingDevice } from '../../test/recordingDevice';
import { decodeRoute } from '../domain/route';
import { listChangeLogEntries } from '../logbook/trips/changeLog';
import { getEntitlement } from '../logbook/entitlement';
import { updatePreferences } from '../logbook/preferences';
import { deleteTrip, editTrip } from '../logbook/trips/tripCommands';

describe('a detected drive', () => {
  test('acceptance check 1: 3 km become a draft with addresses and a duration, and use one free trip', async () => {
    const { services, runtime, logbook, listTrips } = await createRecordingDevice();
    await replayDrive(services, runtime, DRIVES.town);
    const [trip] = listTrips();
    expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: 3, startAddress: 'Lindenstraße 4, 48291 Telgte' }]);
    expect(trip?.endAddress).toMatch(/^\D+ \d+, \d{5} /);
    expect((trip?.endAt ?? 0) - (trip?.startAt ?? 0)).toBeCloseTo(216_000, -3);
    expect(getEntitlement(logbook).freeTripsLeft).toBe(19);
  });

  test('acceptance check 2: 0.3 km create no trip', async () => {
    const { scenario, play, logbook, listTrips } = await createRecordingDevice();
    await play(scenario.move(0.3, 16).rest(7));
    expect(listTrips()).toEqual([]);
    expect(getEntitlement(logbook).freeTripsLeft).toBe(20);
  });

  test('follows the minimum length in the settings', async () => {
    const { scenario, play, logbook, listTripKm } = await createRecordingDevice();
    updatePreferences(logbook, { minimumTripKm: 2 });
    await play(scenario.move(1.9, 50).rest(7).move(2, 50).rest(7));
    expect(listTripKm()).toEqual([2]);
  });

  test('gets the default vehicle and company', async () => {
    const { scenario, play, logbook, listTrips } = await createRecordingDevice();
    const defaults = { vehicleId: addVehicle(logbook).id, companyId: addCompany(logbook).id };
    updatePreferences(logbook, { defaultVehicleId: defaults.vehicleId, defaultCompanyId: defaults.companyId });
    await play(scenario.move(3, 50).rest(7));
    expect(listTrips()).toMatchObject([defaults]);
  });

  test('stores the simplified route', async () => {
    const { scenario, play, listTrips } = await createRecordingDevice();
    await play(scenario.move(2, 50).move(2, 50, { heading: 'north' }).rest(7));
    expect(listTrips().map(({ simplifiedRoute }) => decodeRoute(simplifiedRoute).length)).toEqual([3]);
  });

  test('logs its change to draft', async () => {
    const { scenario, play, logbook, listTrips } = await createRecordingDevice();
    await play(scenario.move(3, 50).rest(7));
    const entries = listTrips().flatMap((trip) => listChangeLogEntries(logbook, trip));
    expect(entries).toMatchObject([{ field: 'status', oldValue: 'recording', newValue: 'draft' }]);
  });

  test('shows a notification that opens it', async () => {
    const { scenario, play, services, listTrips } = await createRecordingDevice();
    await play(scenario.move(5, 50).rest(7));
    expect([...services.notifications.shown.values()]).toMatchObject([
      { title: 'Trip saved: 5.0\u00a0km in 6\u00a0min', target: { type: 'trip', tripId: listTrips()[0]?.id } },
    ]);
  });

  test('is not recorded while auto-detect is off', async () => {
    const { scenario, play, logbook, listTrips } = await createRecordingDevice();
    updatePreferences(logbook, { autoDetect: false });
    await play(scenario.move(3, 50).rest(7));
    expect(listTrips()).toEqual([]);
  });

  test('is recorded while the keychain is locked', async () => {
    const { scenario, play, services, runtime, listTripKm } = await createRecordingDevice();
    services.secureStore.isLocked = true;
    await play(scenario.move(3, 50).rest(7));
    expect(listTripKm()).toEqual([3]);
    expect(runtime.sessionStore.getState()).toMatchObject({ isExpired: false, user: { email: 'lena@example.com' } });
  });

  test('keeps both UTC offsets and its true duration across the change to summer time', async () => {
    const startTime = Date.parse('2027-03-28T01:49:00+01:00');
    const { scenario, play, listTrips } = await createRecordingDevice({ startTime });
    await play(scenario.move(20, 60).skip(40).rest(1));
    const expectedTimes = { startAt: startTime + millisecondsInMinute, endAt: startTime + 21 * millisecondsInMinute };
    expect(listTrips()).toMatchObject([{ ...expectedTimes, startUtcOffsetMinutes: 60, endUtcOffsetMinutes: 120 }]);
  });

  test('across New Year belongs to the old year only', async () => {
    const { scenario, play, logbook } = await createRecordingDevice({
      startTime: Date.parse('2026-12-31T23:39+01:00'),
    });
    await play(scenario.move(40, 60, { intervalMs: 20_000 }).rest(7));
    expect(logbook.database.queryRows('SELECT local_date FROM trips')).toEqual([{ local_date: '2026-12-31' }]);
  });
});

describe('a manual trip', () => {
  test('outlasts a long stop and takes its times from the button', async () => {
    const { scenario, play, workspace, services } = await createRecordingDevice();
    await play(scenario);
    const startAt = services.clock.getTime();
    await workspace.recorder.startTrip();
    await play(scenario.move(2, 50).rest(40, { intervalMs: 30_000 }).move(2, 50).rest(1));
    expect(await workspace.recorder.stopTrip()).toMatchObject({
      status: 'draft',
      gpsKm: 4,
      startAt,
      endAt: scenario.time,
    });
  });

  test('does not start at a first fix that is 35 km off', async () => {
    const { scenario, play, workspace, services } = await createRecordingDevice();
    await workspace.recorder.startTrip();
    await services.location.emitFixes([{ t: services.clock.getTime(), lat: 52.3, lon: 7.8, speed: 0, accuracy: 10 }]);
    await play(scenario.move(2, 50));
    expect(await workspace.recorder.stopTrip()).toMatchObject({ gpsKm: 2 });
  });

  test('counts movement below the detection speed', async () => {
    const { scenario, play, workspace } = await createRecordingDevice();
    await workspace.recorder.startTrip();
    await play(scenario.move(2, 8));
    expect(await workspace.recorder.stopTrip()).toMatchObject({ gpsKm: 2 });
  });

  test('under the minimum length leaves nothing behind', async () => {
    const { scenario, play, workspace, listTrips } = await createRecordingDevice();
    await workspace.recorder.startTrip();
    await play(scenario.move(0.3, 10).rest(2));
    expect(await workspace.recorder.stopTrip()).toBeNull();
    expect(listTrips()).toEqual([]);
  });

  test('that is started during a drive keeps the departure', async () => {
    const { scenario, play, workspace } = await createRecordingDevice();
    await play(scenario.move(0.5, 50));
    await workspace.recorder.startTrip();
    await play(scenario.move(2, 50));
    expect(await workspace.recorder.stopTrip()).toMatchObject({ gpsKm: 2.5 });
  });

  test('runs location updates only for its duration while auto-detect is off', async () => {
    const { workspace, logbook, services } = await createRecordingDevice();
    updatePreferences(logbook, { autoDetect: false });
    await workspace.recorder.startTrip();
    expect(services.location.request?.mode).toBe('tracking');
    await workspace.recorder.stopTrip();
    expect(services.location.request).toBeNull();
  });

  test('reports its live distance without the delay of the reordering', async () => {
    const { scenario, play, workspace } = await createRecordingDevice();
    await workspace.recorder.startTrip();
    await play(scenario.move(1, 50));
    expect(workspace.recorder.status.getState().liveTrip?.distanceMeters).toBeCloseTo(1000, -1);
  });
});

describe('a gap during which the app is opened', () => {
  async function driveIntoTunnel() {
    const device = await createRecordingDevice();
    await device.play(device.scenario.move(3, 80).skip(6, 8));
    await device.workspace.recorder.refresh();
    return { ...device, draftId: device.listTrips()[0]?.id ?? '' };
  }

  test('continues the unedited draft under the same ID', async () => {
    const { scenario, play, workspace, draftId, listTrips } = await driveIntoTunnel();
    await workspace.recorder.addresses.resolveAddresses();
    await play(scenario.move(3, 80).rest(7));
    expect(listTrips()).toMatchObject([{ id: draftId, status: 'draft', gpsKm: 14, endAddress: '' }]);
  });

  test('leaves an edited draft alone and saves the rest as a second trip', async () => {
    const { scenario, play, logbook, draftId, listTrips } = await driveIntoTunnel();
    await play(scenario.move(1, 80));
    editTrip(logbook, draftId, { purpose: 'Workshop' });
    await play(scenario.move(2, 80).rest(7));
    expect(listTrips()).toMatchObject([{ id: draftId, gpsKm: 3, purpose: 'Workshop' }, { gpsKm: 11 }]);
  });

  test('does not bring back a deleted draft', async () => {
    const { scenario, play, logbook, draftId, listTripKm } = await driveIntoTunnel();
    deleteTrip(logbook, draftId);
    await play(scenario.move(3, 80).rest(7));
    expect(listTripKm()).toEqual([11]);
  });
});
