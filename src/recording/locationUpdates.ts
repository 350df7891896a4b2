import type { i18n } from 'i18next';
import round from 'lodash/round';
import type { Logbook } from '../logbook/logbook';
import { findTripDefaults, getPreferences } from '../logbook/preferences';
import type { LocationMode, LocationRequest } from '../services/location';
import type { RecorderState } from './recorderState';

/** About 100 m. The system stores this position where backups include it. */
const PARKED_POSITION_DECIMALS = 3;

export function isRecordingEnabled(logbook: Logbook, state: RecorderState): boolean {
  return state.isPermitted !== false && (state.detector.trip?.isManual || getPreferences(logbook).autoDetect);
}

/** Returns null if no location updates are needed. */
export function chooseLocationMode(logbook: Logbook, state: RecorderState): LocationMode | null {
  if (!isRecordingEnabled(logbook, state)) return null;
  if (state.detector.trip) return 'tracking';
  if (!findTripDefaults(logbook)) return null;
  return logbook.clock.getTime() < state.power.trackingUntil ? 'tracking' : 'idle';
}

export function buildLocationRequest(i18n: i18n, mode: LocationMode, { power }: RecorderState): LocationRequest {
  const parkedFix = mode === 'idle' ? power.parkedFix : null;
  return {
    mode,
    parkedPosition: parkedFix && {
      lat: round(parkedFix.lat, PARKED_POSITION_DECIMALS),
      lon: round(parkedFix.lon, PARKED_POSITION_DECIMALS),
    },
    serviceNotification: {
      title: i18n.t('recording.notifications.service.title'),
      body: i18n.t('recording.notifications.service.body'),
    },
  };
}
