import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';

const THUMB_SIZE = 28;
/** A screen reader's swipe moves by this share of the trip. */
const ACCESSIBILITY_STEP_RATIO = 0.05;

interface SplitSliderProps {
  kmTenths: number;
  totalKmTenths: number;
  /** Receives a value that leaves at least 0.1 km for each part. */
  onChange(kmTenths: number): void;
}

/** Chooses a distance by dragging, or in steps of 0.1 km. */
export function SplitSlider({ kmTenths, totalKmTenths, onChange }: SplitSliderProps) {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  const { haptics } = useServices();
  const [trackWidth, setTrackWidth] = useState(0);
  const maxKmTenths = totalKmTenths - 1;
  const travelWidth = Math.max(1, trackWidth - THUMB_SIZE);
  const thumbOffset = (kmTenths / totalKmTenths) * travelWidth;
  const accessibilityStepTenths = Math.ceil(totalKmTenths * ACCESSIBILITY_STEP_RATIO);

  const selectKm = (tenths: number) => onChange(clamp(Math.round(tenths), 1, maxKmTenths));
  const selectPoint = ({ x }: { x: number }) => selectKm(((x - THUMB_SIZE / 2) / travelWidth) * totalKmTenths);
  const dragGesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(selectPoint).onUpdate(selectPoint);

  function moveBy(tenths: number) {
    haptics.playFeedback('selection');
    selectKm(kmTenths + tenths);
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="remove"
        label={t('tripDetail.split.earlier')}
        disabled={kmTenths <= 1}
        onPress={() => moveBy(-1)}
      />
      <View className="flex-1" onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}>
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            role="slider"
            aria-label={t('tripDetail.split.point')}
            aria-valuemin={1}
            aria-valuemax={maxKmTenths}
            aria-valuenow={kmTenths}
            aria-valuetext={formatKm(kmTenths)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveBy(nativeEvent.actionName === 'increment' ? accessibilityStepTenths : -accessibilityStepTenths)
            }
            className="h-12 justify-center"
          >
            <View className="h-2 overflow-hidden rounded-full bg-border">
              <View className="h-2 bg-route" style={{ width: thumbOffset + THUMB_SIZE / 2 }} />
            </View>
            <View
              className="absolute rounded-full border-4 border-text bg-brand"
              style={{ left: thumbOffset, width: THUMB_SIZE, height: THUMB_SIZE }}
            />
          </View>
        </GestureDetector>
      </View>
      <IconButton
        icon="add"
        label={t('tripDetail.split.later')}
        disabled={kmTenths >= maxKmTenths}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}
