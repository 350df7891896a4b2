import { deliverFixes, listAllTrips } from '../dev/drives/recordFixes';
import { Scenario } from '../dev/drives/scenario';
import { createRecorder } from '../src/recording/recorder';
import { createTestDevice } from './fixtures';

/** Creates an onboarded device that records, and whose phone has been parked for a minute. */
export async function createRecordingDevice(options = {}) {
  const device = await createTestDevice(options);
  const { services, runtime, workspace, logbook } = device;
  const scenario = new Scenario(services.clock.getTime()).rest(1);
  await workspace.recorder.resume();
  return {
    ...device,
    scenario,
    /** Delivers the fixes that were added to a scenario since the last call, and moves the clock to its time. */
    async play(playedScenario: Scenario): Promise<void> {
      await deliverFixes(services, playedScenario.takeFixes());
      services.clock.setTime(playedScenario.time);
    },
    /** Replaces the recorder with one that knows only what is stored, as after the death of the process. */
    restartRecorder(): void {
      workspace.recorder = createRecorder(services, logbook, runtime.i18n, workspace.user.id);
    },
    listTrips: () => listAllTrips(logbook),
    listTripKm: () => listAllTrips(logbook).map(({ gpsKm }) => gpsKm),
    listShownIds: () => [...services.notifications.shown.keys()],
  };
}
