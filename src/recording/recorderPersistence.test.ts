import * as fc from 'fast-check';
import { deliverFixes } from '../../dev/drives/recordFixes';
import { createRecordingDevice } from '../../test/recordingDevice';
import { decodeRoute } from '../domain/route';
import { getEntitlement } from '../logbook/entitlement';
import { hasUnsentTripChange } from '../logbook/outbox';
import { deleteTrip } from '../logbook/trips/tripCommands';
import { deleteWorkspaceData } from '../runtime/workspace';
import { deleteRecordingDatabase } from './recordingDatabase';

test('a restart between any two fixes does not change the result', async () => {
  async function recordWithRestarts(restartIndexes: number[]) {
    const { scenario, services, restartRecorder, listTrips } = await createRecordingDevice();
    const { fixes } = scenario.move(2, 50).rest(7, { intervalMs: 20_000 }).move(1, 40).rest(7, { intervalMs: 20_000 });
    for (const [index, fix] of fixes.entries()) {
      if (restartIndexes.includes(index)) restartRecorder();
      await deliverFixes(services, [fix]);
    }
    return listTrips().map(({ startAt, endAt, gpsKm, simplifiedRoute }) => [startAt, endAt, gpsKm, simplifiedRoute]);
  }
  const expectedTrips = await recordWithRestarts([]);
  expect(expectedTrips).toHaveLength(2);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(100), { minLength: 20 }), async (restartIndexes) => {
      expect(await recordWithRestarts(restartIndexes)).toEqual(expectedTrips);
    }),
    { seed: 5, numRuns: 8 },
  );
});

test('a process that is dead from km 2 to km 4 records one trip', async () => {
  const { scenario, play, restartRecorder, listTripKm } = await createRecordingDevice();
  await play(scenario.move(2, 50).skip(2.4, 2));
  restartRecorder();
  await play(scenario.move(2, 50).rest(7));
  expect(listTripKm()).toEqual([6]);
});

test('a checkpoint neither syncs nor uses a free trip', async () => {
  const { scenario, play, logbook, listTrips } = await createRecordingDevice();
  await play(scenario.move(5, 50));
  expect(listTrips().map(({ id, status }) => [status, hasUnsentTripChange(logbook, id)])).toEqual([
    ['recording', false],
  ]);
  expect(getEntitlement(logbook).freeTripsLeft).toBe(20);
});

test('checkpoints are written at most twice a minute', async () => {
  const { scenario, play, logbook } = await createRecordingDevice();
  const versionBefore = logbook.changes.getState().version;
  await play(scenario.move(10, 60));
  expect(logbook.changes.getState().version - versionBefore).toBeLessThanOrEqual(20);
});

test('the checkpoint becomes a draft if the system purges the recording database', async () => {
  const { scenario, play, services, workspace, restartRecorder, listTrips } = await createRecordingDevice();
  await play(scenario.move(3, 50).move(3, 50, { heading: 'north' }).rest(2));
  deleteRecordingDatabase(services.databases, workspace.user.id);
  restartRecorder();
  await workspace.recorder.refresh();
  expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: expect.closeTo(6, 0) }]);
  expect(decodeRoute(listTrips()[0]?.simplifiedRoute ?? '').at(-1)?.lat).toBeCloseTo(scenario.position.lat, 2);
});

test('a trip that the logbook failed to store is saved once by the next step', async () => {
  const { scenario, play, logbook, workspace, listTrips } = await createRecordingDevice();
  await play(scenario.move(3, 50).skip(10));
  logbook.database.executeScript('PRAGMA query_only = ON');
  await expect(workspace.recorder.refresh()).rejects.toThrow('readonly');
  logbook.database.executeScript('PRAGMA query_only = OFF');
  await workspace.recorder.refresh();
  await workspace.recorder.refresh();
  expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: 3 }]);
});

test('the waypoints of a deleted trip are removed at the next launch', async () => {
  const { scenario, play, logbook, workspace, restartRecorder, listTrips } = await createRecordingDevice();
  await play(scenario.move(2, 50).rest(7).move(2, 50).rest(7));
  const [deletedId = '', keptId = ''] = listTrips().map(({ id }) => id);
  deleteTrip(logbook, deletedId);
  restartRecorder();
  await workspace.recorder.refresh();
  expect(workspace.recorder.listWaypoints([deletedId])).toEqual([]);
  expect(workspace.recorder.listWaypoints([keptId]).length).toBeGreaterThan(20);
});

test('signing out saves the open trip, stops the updates and cancels the notifications', async () => {
  const { scenario, play, runtime, services, listTrips } = await createRecordingDevice();
  await play(scenario.move(3, 50));
  await runtime.account.signOut();
  expect(listTrips()).toMatchObject([{ status: 'draft', gpsKm: 3 }]);
  expect(services.location.request).toBeNull();
  expect(services.notifications.scheduled.size).toBe(0);
});

test('deleting the user’s data removes the recording database', async () => {
  const { runtime, services, workspace } = await createRecordingDevice();
  await runtime.account.signOut();
  await deleteWorkspaceData(services, workspace.user.id);
  expect([...services.databases.exportFiles().keys()]).toEqual(['device']);
});

test('any sequence of movements and user actions leaves drafts that do not overlap', async () => {
  type Device = Awaited<ReturnType<typeof createRecordingDevice>>;
  const actions = {
    drive: ({ play, scenario }: Device) => play(scenario.move(1.5, 60, { intervalMs: 10_000 })),
    driveWithPoorReception: ({ play, scenario }: Device) =>
      play(scenario.move(3, 60, { intervalMs: 30_000, accuracy: 150 })),
    walk: ({ play, scenario }: Device) => play(scenario.move(0.2, 5, { intervalMs: 30_000 })),
    park: ({ play, scenario }: Device) => play(scenario.rest(7, { intervalMs: 60_000 })),
    passTunnel: ({ play, scenario }: Device) => play(scenario.skip(7, 5)),
    loseFixes: ({ play, scenario }: Device) => play(scenario.skip(45, 1)),
    openApp: ({ workspace }: Device) => workspace.recorder.resume(),
    pressStart: ({ workspace }: Device) => workspace.recorder.startTrip(),
    pressStop: ({ workspace }: Device) => workspace.recorder.stopTrip(),
    restart: ({ restartRecorder }: Device) => restartRecorder(),
  };
  const actionNames = fc.constantFrom(...(Object.keys(actions) as (keyof typeof actions)[]));
  await fc.assert(
    fc.asyncProperty(fc.array(actionNames, { minLength: 6, maxLength: 14 }), async (names) => {
      const device = await createRecordingDevice();
      for (const name of names) await actions[name](device);
      await actions.pressStop(device);
      device.listTrips().forEach((trip, index, trips) => {
        expect(trip.status).toBe('draft');
        expect(trip.endAt).toBeGreaterThan(trip.startAt);
        expect(trip.startAt).toBeGreaterThanOrEqual(trips[index - 1]?.endAt ?? 0);
      });
    }),
    { seed: 7, numRuns: 25 },
  );
});
