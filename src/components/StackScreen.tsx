import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface StackScreenProps extends ScreenFrameProps {
  title: string;
  /** An IconButton at the right of the title. */
  action?: ReactNode;
}

/** The layout of a screen that opens over the tabs. */
export function StackScreen({ title, action, ...frameProps }: StackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={navigation.goBack} />
      <AppText variant="header" role="heading" numberOfLines={2} className="flex-1 text-center">
        {title}
      </AppText>
      <View className="min-w-11 items-end">{action}</View>
    </View>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}
