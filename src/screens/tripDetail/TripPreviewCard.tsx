import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { getLegalKmTenths, type Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/useFormat';

/** A trip's title and legal km above `children`, for comparing trips before a split or merge. */
export function TripPreviewCard({ title, trip, children }: { title: string; trip: Trip; children: ReactNode }) {
  const { formatKmValue } = useFormat();
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="label" color="muted" role="heading" className="flex-1">
          {title}
        </AppText>
        <Metric value={formatKmValue(getLegalKmTenths(trip))} unit="km" />
      </View>
      {children}
    </Card>
  );
}
