import type { i18n } from 'i18next';
import inRange from 'lodash/inRange';
import once from 'lodash/once';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readValue } from '../db/keyValue';
import { advanceTime, startManualTrip, stopTrip } from '../domain/detection/detector';
import type { LocationFix, Waypoint } from '../domain/detection/locationFix';
import { requestTracking } from '../domain/detection/powerMode';
import { findRecordingBlocker } from '../domain/permissions';
import type { Trip } from '../domain/trip';
import { getEntitlement } from '../logbook/entitlement';
import type { Logbook } from '../logbook/logbook';
import type { LocationEvent } from '../services/location';
import type { Services } from '../services/services';
import { createAddressQueue, type AddressQueue } from './addressQueue';
import { applyDetection, applyFixes } from './detectionEvents';
import { buildLocationRequest, chooseLocationMode, isRecordingEnabled } from './locationUpdates';
import { runRecordingStep } from './runRecordingStep';
import { RECORDER_STATE } from './recorderState';
import { insertPendingFixes, listPendingFixes, listWaypoints, openRecordingDatabase } from './recordingDatabase';
import type { RecordingNotice } from './recordingNotifications';
import { getLiveTrip, type RecordingStatus } from './recordingStatus';
import type { RecordingStep } from './recordingStep';
import { createPlatformControl } from './platformControl';
import { deleteUnusedWaypoints, recoverCheckpoints } from './tripSaving';

/** Fixes that are further apart are throttled by the system, and do not postpone the watchdog. */
const MAX_HEALTHY_FIX_INTERVAL_MS = 3 * 60_000;

/** During a trip, fixes are stored at once but detected this often, which saves rewriting the state for each. */
const DETECTION_INTERVAL_MS = 30_000;

export type StartTripResult = 'started' | 'permissionMissing' | 'freeLimitReached';

/** Turns one user's location fixes into trips. It keeps its state in SQLite, so the process may die at any time. */
export interface Recorder {
  status: StoreApi<RecordingStatus>;
  addresses: AddressQueue;
  /** Stores the event before it awaits anything. */
  handleEvent(event: LocationEvent): Promise<void>;
  /** Checks the permissions and preferences, ends a trip that has timed out, and adjusts the location updates. */
  refresh(): Promise<void>;
  /** Like `refresh`, and restarts location updates that the system may have stopped. Call it in the foreground. */
  resume(): Promise<void>;
  startTrip(): Promise<StartTripResult>;
  /** Ends the open trip. Resolves to the draft, or to null if the trip was under the minimum length. */
  stopTrip(): Promise<Trip | null>;
  dismissWarning(): void;
  /** Lists the waypoints of the trips in time order. The system may have purged them. */
  listWaypoints(tripIds: string[]): Waypoint[];
  /** Ends the open trip at its last fix and stops recording for good, as at sign-out. */
  close(): Promise<void>;
}

function reportFailure(error: unknown): void {
  console.warn('A platform call of the recorder failed', error);
}

export function createRecorder(services: Services, logbook: Logbook, i18n: i18n, userId: string): Recorder {
  const database = openRecordingDatabase(services.databases, userId);
  const platform = createPlatformControl(services, database, i18n);
  const addresses = createAddressQueue(services, logbook);
  const status = createStore<RecordingStatus>(() => ({
    permissions: null,
    liveTrip: null,
    lastFixAt: null,
    warning: null,
    hasStartFailed: false,
  }));
  const runInOrder = pLimit(1);
  let latestState = readValue(database, RECORDER_STATE);
  let latestStepAt = 0;
  let isClosed = false;

  /** Runs platform calls in order, so that an earlier location mode never overwrites a later one. */
  function enqueuePlatformCall(call: () => Promise<void>): Promise<void> {
    return runInOrder(call).catch(reportFailure);
  }

  async function updateLocationMode(): Promise<void> {
    const mode = isClosed ? null : chooseLocationMode(logbook, latestState);
    try {
      await platform.applyLocationRequest(mode && buildLocationRequest(i18n, mode, latestState));
      if (status.getState().hasStartFailed) status.setState({ hasStartFailed: false });
    } catch (error) {
      status.setState({ hasStartFailed: mode !== null });
      throw error;
    }
  }

  function commitStep(update: (step: RecordingStep) => void): RecordingStep {
    const step = runRecordingStep(logbook, database, update);
    latestState = step.state;
    latestStepAt = step.now;
    if (services.appState.isForeground()) {
      const { lastFixAt, warning } = step.state;
      status.setState({ liveTrip: getLiveTrip(logbook, step.state, []), lastFixAt, warning });
    }
    return step;
  }

  async function updatePlatform(notices: RecordingNotice[]): Promise<void> {
    void enqueuePlatformCall(updateLocationMode);
    await enqueuePlatformCall(() => platform.showNotices(notices));
  }

  async function runStep(update: (step: RecordingStep) => void): Promise<void> {
    await updatePlatform(commitStep(update).notices);
  }

  function endOpenTrip(step: RecordingStep): void {
    applyDetection(step, stopTrip(step.state.detector));
    step.state.power = { ...step.state.power, trackingUntil: 0 };
  }

  const recoverAfterLaunch = once((step: RecordingStep) => {
    recoverCheckpoints(step);
    deleteUnusedWaypoints(step);
  });
  const warnAfterRestart = once(() => enqueuePlatformCall(platform.watchdog.warnAfterRestart));

  async function refresh(): Promise<void> {
    const permissions = await services.permissions.getStates();
    if (isClosed) return;
    status.setState({ permissions });
    await runStep((step) => {
      const { state } = step;
      const isPermitted = findRecordingBlocker(permissions) === null;
      const wasRecording = state.isPermitted === true && isRecordingEnabled(logbook, state);
      if (wasRecording && !isPermitted) step.notices.push({ type: 'permissionLost' });
      state.isPermitted = isPermitted;
      recoverAfterLaunch(step);
      if (isRecordingEnabled(logbook, state)) applyDetection(step, advanceTime(state.detector, step.now));
      else endOpenTrip(step);
    });
  }

  function canDeferDetection(): boolean {
    const elapsedMs = services.clock.getTime() - latestStepAt;
    return latestState.detector.trip !== null && inRange(elapsedMs, DETECTION_INTERVAL_MS);
  }

  function deferFixes(fixes: LocationFix[]): void {
    insertPendingFixes(database, fixes);
    if (!services.appState.isForeground()) return;
    status.setState({ liveTrip: getLiveTrip(logbook, latestState, listPendingFixes(database)) });
  }

  async function handleEvent(event: LocationEvent): Promise<void> {
    if (isClosed) return;
    // iOS reports a revoked permission as an error, but also transient failures.
    if (event.type === 'error') return refresh();
    if (event.type === 'fixes' && canDeferDetection()) return deferFixes(event.fixes);
    const previousFixAt = latestState.lastFixAt ?? 0;
    if (!services.appState.isForeground()) void warnAfterRestart();
    await runStep((step) => {
      if (!isRecordingEnabled(logbook, step.state)) return;
      if (event.type === 'fixes') applyFixes(step, event.fixes);
      else step.state.power = requestTracking(step.state.power, step.now);
    });
    if (services.clock.getTime() - previousFixAt > MAX_HEALTHY_FIX_INTERVAL_MS) return;
    await enqueuePlatformCall(async () => {
      if (!isClosed) await platform.watchdog.postponeIfDue();
    });
  }

  return {
    status,
    addresses,
    handleEvent,
    refresh,
    async resume() {
      void enqueuePlatformCall(async () => {
        platform.forgetLocationRequest();
        await platform.clearObsoleteWarnings();
      });
      await refresh();
    },
    async startTrip() {
      await refresh();
      if (isClosed || !latestState.isPermitted) return 'permissionMissing';
      if (!getEntitlement(logbook).canAddTrip) return 'freeLimitReached';
      await runStep((step) => applyDetection(step, startManualTrip(step.state.detector, step.now)));
      return 'started';
    },
    async stopTrip() {
      const step = commitStep((step) => {
        const isManual = step.state.detector.trip?.isManual;
        endOpenTrip(step);
        const endedTrip = step.state.endedTrips.at(-1);
        if (endedTrip && isManual) endedTrip.endAt = step.now;
      });
      // The screen confirms the saved trip, so only the other notices become notifications.
      await updatePlatform(step.notices.filter(({ type }) => type !== 'tripSaved'));
      return step.notices.findLast((notice) => notice.type === 'tripSaved')?.trip ?? null;
    },
    dismissWarning() {
      runStep(({ state }) => {
        state.warning = null;
      }).catch(reportFailure);
    },
    listWaypoints: (tripIds) => listWaypoints(database, tripIds),
    async close() {
      if (isClosed) return;
      isClosed = true;
      addresses.close();
      try {
        runRecordingStep(logbook, database, endOpenTrip);
      } catch (error) {
        // The trip stays in the recording database, and a full disk must not prevent signing out.
        console.warn('Saving the open trip failed', error);
      }
      await enqueuePlatformCall(updateLocationMode);
    },
  };
}
