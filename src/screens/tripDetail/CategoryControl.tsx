import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CATEGORY_ICONS } from '../../constants/icons';
import { CLASSIFIED_CATEGORIES, type ClassifiedCategory } from '../../domain/totals';
import type { TripCategory } from '../../domain/trip';

interface CategoryControlProps {
  value: TripCategory;
  onChange(category: ClassifiedCategory): void;
  error?: string;
  readOnly?: boolean;
}

export function CategoryControl({ value, onChange, error, readOnly }: CategoryControlProps) {
  const { t } = useTranslation();
  const label = t('common.tripField.category');
  return (
    <FieldFrame label={label} hideLabel error={error}>
      <SegmentedControl
        label={label}
        options={CLASSIFIED_CATEGORIES.map((category) => ({
          value: category,
          label: t(`common.category.${category}`),
          icon: CATEGORY_ICONS[category],
        }))}
        value={value === 'unclassified' ? undefined : value}
        onChange={onChange}
        readOnly={readOnly}
        hasError={error !== undefined}
      />
    </FieldFrame>
  );
}
