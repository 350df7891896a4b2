import type { i18n } from 'i18next';
import type { Logbook } from '../logbook/logbook';
import { findTripDefaults, getPreferences } from '../logbook/preferences';
import type { Services } from '../services/services';
import type { Recorder } from './recorder';

const REFRESH_INTERVAL_MS = 30_000;

function reportFailure(error: unknown): void {
  console.warn('Refreshing the recorder failed', error);
}

/** Keeps the recorder, its status and the addresses current while screens are mounted. Returns the stop function. */
export function startForegroundRecording(services: Services, logbook: Logbook, recorder: Recorder, i18n: i18n) {
  const { appState, network, notifications } = services;
  const isDetectionEnabled = () => getPreferences(logbook).autoDetect && findTripDefaults(logbook) !== undefined;
  let wasDetectionEnabled = isDetectionEnabled();

  function configureChannels(): void {
    notifications.configureChannels(i18n.t('recording.channels', { returnObjects: true })).catch(reportFailure);
  }

  function retryAddresses(): void {
    recorder.addresses.resetBackoff();
    void recorder.addresses.resolveAddresses();
  }

  function handleAppState(isForeground: boolean): void {
    if (!isForeground) return;
    recorder.resume().catch(reportFailure);
    retryAddresses();
  }

  function handleCommit(): void {
    void recorder.addresses.resolveAddresses();
    if (isDetectionEnabled() === wasDetectionEnabled) return;
    wasDetectionEnabled = !wasDetectionEnabled;
    recorder.refresh().catch(reportFailure);
  }

  function handleInterval(): void {
    if (!appState.isForeground()) return;
    recorder.refresh().catch(reportFailure);
    void recorder.addresses.resolveAddresses();
  }

  configureChannels();
  i18n.on('languageChanged', configureChannels);
  const timer = setInterval(handleInterval, REFRESH_INTERVAL_MS);
  const unsubscribeFunctions = [
    appState.subscribe(handleAppState),
    network.subscribe(retryAddresses),
    logbook.changes.subscribe(handleCommit),
  ];
  handleAppState(appState.isForeground());

  return () => {
    i18n.off('languageChanged', configureChannels);
    clearInterval(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
