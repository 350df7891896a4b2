import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import type { IconName } from '../../constants/icons';

interface FormSectionProps {
  icon: IconName;
  title: string;
  description?: string;
  children: ReactNode;
}

/** A group of fields under a heading that stands out from the fields' own labels. */
export function FormSection({ icon, title, description, children }: FormSectionProps) {
  return (
    <View className="mt-3 gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} color="onBrand" background="brand" />
        <AppText variant="heading" role="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      {description ? (
        <AppText variant="caption" color="muted" className="px-1">
          {description}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
