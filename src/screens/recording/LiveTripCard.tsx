import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { getTimeInZone } from '../../domain/localTime';
import { convertKmToTenths } from '../../domain/trip';
import { useFormat } from '../../hooks/useFormat';
import { useRecordingStatus } from '../../hooks/useRecordingStatus';
import { useServices } from '../../hooks/useRuntime';

/** Returns `m:ss`, or `h:mm:ss` from one hour on. */
function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

function ElapsedTime({ startAt }: { startAt: number }) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <AppText variant="figure" color="onHero" className="pr-0.5" style={{ fontVariant: ['tabular-nums'] }}>
      {formatElapsedTime(now - startAt)}
    </AppText>
  );
}

/** Shows the km and the elapsed time of the trip that is being recorded, if any. */
export function LiveTripCard({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const { formatKmValue } = useFormat();
  const { clock } = useServices();
  const liveTrip = useRecordingStatus((status) => status.liveTrip);
  if (!liveTrip) return null;

  const { startAt, distanceMeters, isManual, hasPosition } = liveTrip;
  const time = getTimeInZone(clock, startAt);
  return (
    <HeroCard accessible className={`gap-1 ${className}`}>
      <View className="flex-row items-center gap-2">
        <Icon name="navigate" size={14} color="brand" />
        <AppText variant="label" color="onHeroMuted" className="shrink">
          {t(isManual ? 'recording.live.manual' : 'recording.live.detected')}
        </AppText>
      </View>
      <View className="flex-row items-baseline justify-between gap-4">
        <Metric
          value={formatKmValue(convertKmToTenths(distanceMeters / 1000))}
          unit="km"
          size="hero"
          color="brand"
          className="shrink"
        />
        <ElapsedTime startAt={startAt} />
      </View>
      <AppText variant="caption" color="onHeroMuted">
        {hasPosition ? t('recording.live.since', { time }) : t('recording.live.waitingForGps')}
      </AppText>
    </HeroCard>
  );
}
