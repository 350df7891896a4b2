import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import type { VehicleWithOdometer } from '../../logbook/records/recordQueries';

interface VehicleCardProps {
  vehicle: VehicleWithOdometer;
  isDefault: boolean;
}

export function VehicleCard({ vehicle, isDefault }: VehicleCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatInteger, formatWholeKm } = useFormat();
  const { id: vehicleId, name, plate, businessAssetSince, currentKm } = vehicle;
  const ownership = businessAssetSince
    ? t('records.vehicles.businessAssetSinceDate', { date: formatDate(businessAssetSince) })
    : t('records.vehicles.privatelyOwned');

  return (
    <HeroCard className="gap-4">
      <View className="absolute -right-12 -top-16 h-44 w-44 rounded-full bg-white/5" />
      <View className="absolute inset-x-0 top-0 h-1 bg-brand" />
      <Touchable
        label={[name, plate, ownership, isDefault && t('records.default')].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
        className="gap-3"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="figure" color="onHero" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="onHeroMuted">
              {ownership}
            </AppText>
          </View>
          <Icon name="create-outline" color="onHeroMuted" />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full flex-row items-center gap-2.5 rounded-inset bg-black/30 px-3.5 py-2.5">
            <Icon name="car-sport" size={18} color="brand" />
            <AppText variant="header" color="onHero" numberOfLines={1} className="shrink">
              {plate}
            </AppText>
          </View>
          {isDefault && <Badge tone="brand" icon="star" label={t('records.default')} />}
        </View>
      </Touchable>
      <Divider onHero />
      <Touchable
        label={t('records.vehicles.odometerOf', { name, value: formatWholeKm(currentKm) })}
        onPress={() => navigation.navigate('Odometer', { vehicleId })}
        className="-my-3 min-h-12 flex-row items-center gap-2"
      >
        <AppText variant="label" color="onHeroMuted" numberOfLines={1} className="flex-1">
          {t('records.vehicles.odometer')}
        </AppText>
        <Metric size="small" color="onHero" value={formatInteger(currentKm)} unit="km" />
        <Icon name="chevron-forward" size={16} color="onHeroMuted" />
      </Touchable>
    </HeroCard>
  );
}
