import { useNavigation } from '@react-navigation/native';
import reject from 'lodash/reject';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { getDateInZone, getTimeInZone } from '../../domain/localTime';
import { listApplicablePermissions } from '../../domain/permissions';
import { convertKmToTenths } from '../../domain/trip';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useRecordingStatus } from '../../hooks/useRecordingStatus';
import { useLogbook, useServices } from '../../hooks/useRuntime';
import { getToday, type Logbook } from '../../logbook/logbook';
import { findTripDefaults, getPreferences, updatePreferences, type Preferences } from '../../logbook/preferences';
import { listPlainRecords } from '../../logbook/records/records';
import { PERMISSION_ICONS, translatePermissionState } from './permissionTexts';
import { RecordingBanner } from './RecordingBanner';

const MINIMUM_TRIP_KM_OPTIONS = [0.2, 0.5, 1, 2, 5];

function getRecordingSettings(logbook: Logbook) {
  return {
    preferences: getPreferences(logbook),
    defaults: findTripDefaults(logbook),
    vehicles: reject(listPlainRecords(logbook, 'vehicles'), 'archived'),
    companies: reject(listPlainRecords(logbook, 'companies'), 'archived'),
  };
}

function LastFixRow() {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormat();
  const logbook = useLogbook();
  const lastFixAt = useRecordingStatus((status) => status.lastFixAt);

  function formatFixTime(timestampMs: number): string {
    const day = formatDayHeading(getDateInZone(logbook.clock, timestampMs), getToday(logbook));
    return `${day}, ${getTimeInZone(logbook.clock, timestampMs)}`;
  }

  const subtitle = lastFixAt === null ? t('recording.settings.noFix') : formatFixTime(lastFixAt);
  return <ListRow title={t('recording.settings.lastFix')} icon="time" subtitle={subtitle} />;
}

function PhoneStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states = useRecordingStatus(({ permissions }) => permissions);
  return (
    <ListGroup>
      {states &&
        listApplicablePermissions(states).map((name) => (
          <ListRow
            key={name}
            title={t(`recording.permissions.${name}.title`)}
            icon={PERMISSION_ICONS[name]}
            subtitle={translatePermissionState(t, states, name)}
            onPress={() => navigation.navigate('Permissions')}
          />
        ))}
      <LastFixRow />
    </ListGroup>
  );
}

export function RecordingSettingsScreen() {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  const { device } = useServices();
  const logbook = useLogbook();
  const showError = useErrorToast();
  const { preferences, defaults, vehicles, companies } = useLogbookQuery(getRecordingSettings);

  function savePreferences(update: Partial<Preferences>) {
    try {
      updatePreferences(logbook, update);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <StackScreen title={t('recording.settings.title')}>
      <RecordingBanner />
      <ListGroup>
        <SwitchRow
          title={t('recording.settings.autoDetect')}
          subtitle={t(preferences.autoDetect ? 'recording.settings.autoDetectOn' : 'recording.settings.autoDetectOff')}
          icon="flash"
          value={preferences.autoDetect}
          onChange={(autoDetect) => savePreferences({ autoDetect })}
        />
        <OptionRow
          title={t('recording.settings.minimumLength')}
          icon="resize"
          options={MINIMUM_TRIP_KM_OPTIONS.map((km) => ({ value: km, label: formatKm(convertKmToTenths(km)) }))}
          value={preferences.minimumTripKm}
          onChange={(minimumTripKm) => savePreferences({ minimumTripKm })}
        />
      </ListGroup>
      <SectionLabel title={t('recording.settings.newTrips')} />
      <ListGroup>
        <OptionRow
          title={t('recording.settings.vehicle')}
          icon="car-sport"
          options={vehicles.map(({ id, name, plate }) => ({ value: id, label: name, description: plate }))}
          value={defaults?.vehicleId}
          onChange={(defaultVehicleId) => savePreferences({ defaultVehicleId })}
        />
        <OptionRow
          title={t('recording.settings.company')}
          icon="business"
          options={companies.map(({ id, name }) => ({ value: id, label: name }))}
          value={defaults?.companyId}
          onChange={(defaultCompanyId) => savePreferences({ defaultCompanyId })}
        />
      </ListGroup>
      <SectionLabel title={t('recording.settings.status')} />
      <PhoneStatus />
      <Notice tone="neutral" message={t(`recording.settings.limits.${device.platform}`)} />
    </StackScreen>
  );
}
