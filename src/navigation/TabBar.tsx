import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useServices } from '../hooks/useRuntime';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Trips: 'car-sport',
  Overview: 'stats-chart',
  Exports: 'document-text',
  Settings: 'settings',
} as const satisfies Record<keyof TabParamList, string>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectTab(route: { key: string; name: string }, isSelected: boolean) {
    // Lists scroll to the top on this event.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    haptics.playFeedback('selection');
    navigation.navigate(route.name);
  }

  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: Math.max(insets.bottom, 6) }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={label}
              onPress={() => selectTab(route, isSelected)}
              className="min-w-[22%] grow items-center gap-0.5 pt-2"
            >
              <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
              <AppText variant={isSelected ? 'smallStrong' : 'small'} color={color} maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
              <View className={`h-[5px] w-[5px] rounded-full ${isSelected ? 'bg-selected' : ''}`} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
