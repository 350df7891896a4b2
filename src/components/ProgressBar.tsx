import clamp from 'lodash/clamp';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  /** For use inside a HeroCard. */
  onHero?: boolean;
}

export function ProgressBar({ progress, label, onHero }: ProgressBarProps) {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full ${onHero ? 'bg-white/15' : 'bg-border'}`}
    >
      <View className={`h-2 rounded-full ${onHero ? 'bg-brand' : 'bg-selected'}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
