import { View } from 'react-native';
import { AppText } from './AppText';

interface RouteTimelineProps {
  start: string;
  end: string;
  /** Shown at the right of each address. */
  startTime?: string;
  endTime?: string;
  /** Per address; 0 is unlimited. Default: 1. */
  numberOfLines?: number;
}

/** The start and the destination of a trip, joined by a line. */
export function RouteTimeline({ start, end, startTime, endTime, numberOfLines = 1 }: RouteTimelineProps) {
  const lineLimit = numberOfLines || undefined;
  return (
    <View>
      <View className="flex-row gap-2.5">
        <View className="items-center pt-1">
          <View className="h-3 w-3 rounded-full border-[2.5px] border-outline" />
          <View className="-mb-0.5 mt-0.5 w-0.5 flex-1 bg-border" />
        </View>
        <AppText color="muted" numberOfLines={lineLimit} className="mb-1.5 flex-1">
          {start}
        </AppText>
        <StopTime time={startTime} />
      </View>
      <View className="flex-row gap-2.5">
        <View className="mt-1 h-3 w-3 rounded bg-text" />
        <AppText variant="bodyStrong" numberOfLines={lineLimit} className="flex-1">
          {end}
        </AppText>
        <StopTime time={endTime} />
      </View>
    </View>
  );
}

function StopTime({ time }: { time: string | undefined }) {
  if (!time) return null;
  return (
    <AppText variant="caption" color="muted" className="pt-0.5">
      {time}
    </AppText>
  );
}
