import { useState, type ReactNode } from 'react';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';
import type { DevServices } from '../devServices';
import { DevPanel } from './DevPanel';

const MIN_SIDE_BY_SIDE_WIDTH = 760;

/** Shows the dev panel beside the app in a wide window, and otherwise behind a handle at the right edge. */
export function DevFrame({ services, children }: { services: DevServices; children: ReactNode }) {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="flex-1 flex-row justify-center bg-slate-800">
      <View className={isWide ? 'w-[390px]' : 'flex-1'}>{children}</View>
      {(isWide || isOpen) && (
        <View className={isWide ? 'w-[360px]' : 'absolute inset-y-0 right-0 w-72'}>
          <DevPanel services={services} />
        </View>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          hitSlop={12}
          onPress={() => setIsOpen(!isOpen)}
          className={`absolute top-1/2 h-14 w-3.5 items-center justify-center rounded-l-lg bg-slate-600 ${isOpen ? 'right-72' : 'right-0'}`}
        >
          <Text className="font-bold text-white">{isOpen ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
}
