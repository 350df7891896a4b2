import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../constants/icons';
import type { TripCategory } from '../domain/trip';
import { Badge } from './Badge';

export function CategoryChip({ category }: { category: TripCategory }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.category.${category}`)}
      icon={CATEGORY_ICONS[category]}
      tone={category === 'unclassified' ? 'warning' : category}
    />
  );
}
