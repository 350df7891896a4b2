import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useServices } from '../../hooks/useRuntime';

type SwipeCategory = 'business' | 'private';

/** A shorter drag returns the row without an effect. */
const SWIPE_THRESHOLD = 88;

interface SwipeToClassifyProps {
  enabled: boolean;
  onSwipe(category: SwipeCategory): void;
  /** Reports the start and the end of a drag. */
  onDraggingChange(isDragging: boolean): void;
  children: ReactNode;
}

/** A swipe to the right chooses business, one to the left private. The row never stays open. */
export function SwipeToClassify({ enabled, onSwipe, onDraggingChange, children }: SwipeToClassifyProps) {
  const { haptics } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function completeSwipe(direction: SwipeDirection) {
    haptics.playFeedback('impact');
    swipeableRef.current?.close();
    onSwipe(direction === SwipeDirection.RIGHT ? 'business' : 'private');
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={enabled}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootFriction={8}
      containerStyle={{ overflow: 'visible' }}
      renderLeftActions={() => enabled && <SwipeLabel category="business" />}
      renderRightActions={() => enabled && <SwipeLabel category="private" />}
      onSwipeableOpenStartDrag={() => onDraggingChange(true)}
      onSwipeableWillOpen={completeSwipe}
      onSwipeableClose={() => onDraggingChange(false)}
    >
      {children}
    </Swipeable>
  );
}

function SwipeLabel({ category }: { category: SwipeCategory }) {
  const { t } = useTranslation();
  const className = category === 'business' ? 'mr-2 bg-business-tint' : 'ml-2 bg-private-tint';
  return (
    <View aria-hidden className={`w-28 items-center justify-center gap-1 rounded-card ${className}`}>
      <Icon name={CATEGORY_ICONS[category]} size={26} color={category} />
      <AppText variant="captionStrong" color={category}>
        {t(`common.category.${category}`)}
      </AppText>
    </View>
  );
}
