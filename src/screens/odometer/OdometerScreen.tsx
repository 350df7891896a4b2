import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Metric } from '../../components/Metric';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import type { Logbook } from '../../logbook/logbook';
import { getVehicleOdometer, listOdometerReadings } from '../../logbook/records/odometer';
import { findPlainRecord } from '../../logbook/records/records';
import type { StackScreenProps } from '../../navigation/routes';
import { GapCard } from './GapCard';
import { PagedItems } from './PagedItems';
import { ReadingForm } from './ReadingForm';
import { ReadingList } from './ReadingList';
import { useLocalDateFormat } from './useLocalDateFormat';

function loadOdometerScreen(logbook: Logbook, vehicleId: string) {
  return {
    ...getVehicleOdometer(logbook, vehicleId),
    vehicle: findPlainRecord(logbook, 'vehicles', vehicleId),
    readings: listOdometerReadings(logbook, vehicleId),
  };
}

export function OdometerScreen({ route }: StackScreenProps<'Odometer'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const formatLocalDate = useLocalDateFormat();
  const { vehicle, currentKm, gaps, readings } = useLogbookQuery(loadOdometerScreen, vehicleId);
  const lastReading = readings.at(-1);

  return (
    <StackScreen title={t('odometer.title')}>
      <HeroCard>
        <AppText variant="label" color="onHeroMuted">
          {t('odometer.calculated')}
        </AppText>
        <Metric size="large" color="brand" value={formatInteger(currentKm)} unit="km" />
        <AppText variant="bodyStrong" color="onHero">
          {vehicle?.name} · {vehicle?.plate}
        </AppText>
        <AppText variant="caption" color="onHeroMuted">
          {lastReading
            ? t('odometer.lastReading', { date: formatLocalDate(lastReading.readAt) })
            : t('odometer.noReading')}
        </AppText>
      </HeroCard>

      <ReadingForm vehicleId={vehicleId} calculatedKm={currentKm} />

      <SectionLabel title={t('odometer.gaps')} />
      {gaps.length === 0 && <Notice tone="success" message={t('odometer.noGaps')} />}
      <PagedItems items={gaps}>
        {(visibleGaps) => visibleGaps.map((gap) => <GapCard key={gap.source.id} vehicleId={vehicleId} gap={gap} />)}
      </PagedItems>

      {readings.length > 0 && (
        <>
          <SectionLabel title={t('odometer.readings')} />
          <PagedItems items={readings}>{(visibleReadings) => <ReadingList readings={visibleReadings} />}</PagedItems>
        </>
      )}
    </StackScreen>
  );
}
