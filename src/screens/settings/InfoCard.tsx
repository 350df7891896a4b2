import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import type { IconName } from '../../constants/icons';

interface InfoCardProps {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

/** A titled paragraph, optionally followed by its actions. */
export function InfoCard({ icon, title, body, children }: InfoCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} />
        <AppText variant="bodyStrong" role="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText color="muted">{body}</AppText>
      {children}
    </Card>
  );
}
