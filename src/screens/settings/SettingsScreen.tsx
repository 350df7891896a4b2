import { useNavigation } from '@react-navigation/native';
import reject from 'lodash/reject';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { TabScreen } from '../../components/TabScreen';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useServices } from '../../hooks/useRuntime';
import { getEntitlement } from '../../logbook/entitlement';
import type { Logbook } from '../../logbook/logbook';
import { getPreferences } from '../../logbook/preferences';
import { getCurrentRates } from '../../logbook/records/rateCommands';
import { listPlainRecords } from '../../logbook/records/records';
import { LanguageRow } from './LanguageRow';
import { PlanCard } from './PlanCard';
import { SignOutButton } from './SignOutButton';
import { SyncRow } from './SyncRow';

function getSettingsSummary(logbook: Logbook) {
  return {
    vehicleCount: reject(listPlainRecords(logbook, 'vehicles'), 'archived').length,
    companyCount: reject(listPlainRecords(logbook, 'companies'), 'archived').length,
    partnerCount: reject(listPlainRecords(logbook, 'partners'), 'archived').length,
    locationCount: reject(listPlainRecords(logbook, 'savedLocations'), 'deleted').length,
    rates: getCurrentRates(logbook),
    autoDetect: getPreferences(logbook).autoDetect,
    entitlement: getEntitlement(logbook),
  };
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const summary = useLogbookQuery(getSettingsSummary);
  const { entitlement } = summary;
  const freePlanText = t(entitlement.premiumUntil === null ? 'subscription.free' : 'subscription.expired');

  return (
    <TabScreen title={t('settings.title')}>
      <PlanCard entitlement={entitlement} onUpgrade={() => navigation.navigate('Subscription')} />

      <SectionLabel title={t('settings.section.logbook')} />
      <ListGroup>
        <ListRow
          icon="car-sport"
          title={t('settings.row.vehicles')}
          value={String(summary.vehicleCount)}
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          icon="business"
          title={t('settings.row.companies')}
          value={String(summary.companyCount)}
          onPress={() => navigation.navigate('Companies')}
        />
        <ListRow
          icon="people"
          title={t('settings.row.partners')}
          value={String(summary.partnerCount)}
          onPress={() => navigation.navigate('Partners')}
        />
        <ListRow
          icon="location"
          title={t('settings.row.savedLocations')}
          value={String(summary.locationCount)}
          onPress={() => navigation.navigate('SavedLocations')}
        />
        <ListRow
          icon="cash"
          title={t('settings.rates.title')}
          value={t('settings.rates.value', { cents: summary.rates.rateBusinessCentPerKm })}
          onPress={() => navigation.navigate('Rates')}
        />
      </ListGroup>

      <SectionLabel title={t('settings.section.account')} />
      <ListGroup>
        <ListRow
          icon="navigate"
          title={t('settings.row.recording')}
          value={t(summary.autoDetect ? 'settings.autoDetectOn' : 'settings.autoDetectOff')}
          onPress={() => navigation.navigate('RecordingSettings')}
        />
        <ListRow
          icon="star"
          title={t('subscription.title')}
          value={entitlement.isPremium ? t('subscription.premiumPlan') : freePlanText}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow icon="archive" title={t('settings.data.title')} onPress={() => navigation.navigate('Data')} />
        <ListRow
          icon="shield-checkmark"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <LanguageRow />
        <SyncRow />
      </ListGroup>

      <SignOutButton />
      <AppText variant="small" color="muted" className="text-center">
        {t('settings.version', { version: device.appVersion })}
      </AppText>
    </TabScreen>
  );
}
