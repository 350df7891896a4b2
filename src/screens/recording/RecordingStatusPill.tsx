import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeTone } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../constants/icons';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useRecordingStatus } from '../../hooks/useRecordingStatus';
import { getEntitlement } from '../../logbook/entitlement';
import type { Logbook } from '../../logbook/logbook';
import { getPreferences } from '../../logbook/preferences';
import { useRecordingBlocker } from './useRecordingBlocker';

const APPEARANCES = {
  recording: { tone: 'danger', icon: 'ellipse' },
  on: { tone: 'success', icon: 'radio-button-on' },
  off: { tone: 'neutral', icon: 'radio-button-off' },
  limitReached: { tone: 'warning', icon: 'pause' },
} satisfies Record<string, { tone: BadgeTone; icon: IconName }>;

function getDetectionState(logbook: Logbook) {
  if (!getPreferences(logbook).autoDetect) return 'off';
  return getEntitlement(logbook).canAddTrip ? 'on' : 'limitReached';
}

/** Shows whether a drive would be recorded now. It gives way to the banner while recording is impossible. */
export function RecordingStatusPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detectionState = useLogbookQuery(getDetectionState);
  const blocker = useRecordingBlocker();
  const isReady = useRecordingStatus(({ permissions, hasStartFailed }) => permissions !== null && !hasStartFailed);
  const isRecording = useRecordingStatus(({ liveTrip }) => liveTrip !== null);
  if (blocker || !isReady) return null;

  const state = isRecording ? 'recording' : detectionState;
  const status = t(`recording.pill.${state}`);
  return (
    <Touchable
      label={t('recording.pill.label', { status })}
      onPress={() => navigation.navigate('RecordingSettings')}
      hitSlop={4}
      className="min-h-10 shrink flex-row items-center"
    >
      <Badge label={status} {...APPEARANCES[state]} className="min-h-8" />
    </Touchable>
  );
}
