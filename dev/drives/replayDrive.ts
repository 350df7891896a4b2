import { STOP_DURATION_MS } from '../../src/domain/detection/thresholds';
import { handleLocationEvent } from '../../src/runtime/locationEvents';
import type { Runtime } from '../../src/runtime/runtime';
import type { Services } from '../../src/services/services';
import { generateDriveFixes, type Drive } from './drives';

/**
 * Passes `drive` to the handler of the background tasks, timed so that the five minutes after its arrival have just
 * elapsed. Resolves when the draft has its addresses. A trip that is open beforehand is stopped.
 */
export async function replayDrive(services: Services, runtime: Runtime, drive: Drive): Promise<void> {
  const recorder = runtime.getWorkspace()?.recorder;
  if (!recorder) throw new Error('replayDrive requires a signed-in user');
  await recorder.stopTrip();
  await recorder.refresh();
  const fixes = generateDriveFixes(drive, services.clock.getTime() - STOP_DURATION_MS);
  await handleLocationEvent(services, { type: 'fixes', fixes });
  await recorder.refresh();
  await recorder.addresses.resolveAddresses();
}
