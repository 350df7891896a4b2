import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  /** Shown at the right, such as a total. */
  value?: string;
  /** Replaces the default spacing, which suits a scrollable screen. */
  className?: string;
}

export function SectionLabel({ title, value, className = '-mb-1 mt-2' }: SectionLabelProps) {
  return (
    <View className={`flex-row justify-between gap-3 px-1 ${className}`}>
      <AppText variant="label" color="muted" role="heading" className="shrink">
        {title}
      </AppText>
      {value ? (
        <AppText variant="label" color="muted">
          {value}
        </AppText>
      ) : null}
    </View>
  );
}
