import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_ICONS } from '../../constants/icons';
import { NARROW_WINDOW_WIDTH } from '../../constants/theme';
import { CLASSIFIED_CATEGORIES } from '../../domain/totals';
import { useTheme } from '../../hooks/useTheme';
import type { CategoryChoice } from '../../logbook/review/reviewCommands';

interface CategoryButtonsProps {
  onChoose(category: CategoryChoice['category']): void;
  /** Tinted tiles with the icon above the label, where classifying is the screen's main action. */
  large?: boolean;
  disabled?: boolean;
}

/** One button per category. Unlike a segmented control, it acts at once and shows no current value. */
export function CategoryButtons({ onChoose, large, disabled }: CategoryButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasRoomForIcons = useWindowDimensions().width >= NARROW_WINDOW_WIDTH;
  const sizeClassName = large ? 'min-h-14 min-w-20 gap-0.5 rounded-control' : 'min-h-10 flex-row gap-1.5 rounded-full';

  return (
    <View className={`flex-row flex-wrap gap-2 ${disabled ? 'opacity-40' : ''}`}>
      {CLASSIFIED_CATEGORIES.map((category) => (
        <Touchable
          key={category}
          label={t(`review.markAs.${category}`)}
          onPress={() => onChoose(category)}
          disabled={disabled}
          hitSlop={4}
          style={{ backgroundColor: colors[large ? (`${category}Tint` as const) : 'inset'] }}
          className={`grow items-center justify-center px-2 py-1 ${sizeClassName}`}
        >
          {(large || hasRoomForIcons) && (
            <Icon name={CATEGORY_ICONS[category]} size={large ? 20 : 15} color={category} />
          )}
          <AppText variant="captionStrong" color={large ? category : 'text'}>
            {t(`common.category.${category}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
