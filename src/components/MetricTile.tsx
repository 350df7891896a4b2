import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Metric } from './Metric';

interface MetricTileProps {
  label: string;
  value: string;
  unit?: string;
  icon?: IconName;
}

/** One of two tiles in a `flex-row gap-3`. */
export function MetricTile({ label, value, unit, icon }: MetricTileProps) {
  return (
    <Card accessible className="flex-1 gap-3">
      {icon && <IconCircle name={icon} />}
      <View>
        <Metric value={value} unit={unit} />
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </View>
    </Card>
  );
}
