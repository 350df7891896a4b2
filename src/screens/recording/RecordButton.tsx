import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { convertKmToTenths } from '../../domain/trip';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useRecordingStatus } from '../../hooks/useRecordingStatus';
import { useServices, useWorkspace } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { getPreferences } from '../../logbook/preferences';

/** The floating button that starts a trip, or stops the one that is being recorded. */
export function RecordButton() {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { haptics } = useServices();
  const { recorder, logbook } = useWorkspace();
  const isRecording = useRecordingStatus(({ liveTrip }) => liveTrip !== null);
  const [isBusy, setIsBusy] = useState(false);
  const { isBlocking, startBlocking } = useDoubleTapGuard();

  async function startTrip() {
    const result = await recorder.startTrip();
    if (result === 'started') haptics.playFeedback('impact');
    if (result === 'freeLimitReached') navigation.navigate('Subscription');
    if (result === 'permissionMissing') {
      showToast({ tone: 'info', message: t('recording.button.permissionMissing') });
      navigation.navigate('Permissions');
    }
  }

  async function stopTrip() {
    const trip = await recorder.stopTrip();
    if (!trip) {
      const km = formatKm(convertKmToTenths(getPreferences(logbook).minimumTripKm));
      showToast({ tone: 'info', message: t('recording.button.tooShort', { km }) });
      return;
    }
    showToast({
      message: t('recording.button.saved', { km: formatKm(convertKmToTenths(trip.gpsKm)) }),
      action: {
        label: t('recording.button.open'),
        onPress: () => navigation.navigate('TripDetail', { tripId: trip.id }),
      },
    });
  }

  async function handlePress() {
    setIsBusy(true);
    startBlocking();
    if (isRecording) await stopTrip().catch(showError);
    else await startTrip().catch((error) => showError(error, t('recording.button.startFailed')));
    setIsBusy(false);
  }

  return (
    <Button
      floating
      variant={isRecording ? 'navy' : 'gold'}
      icon={isRecording ? 'stop' : 'play'}
      label={t(isRecording ? 'recording.button.stop' : 'recording.button.start')}
      loading={isBusy || isBlocking}
      onPress={handlePress}
    />
  );
}
