import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { DateRange, GraphUnit } from '../../domain/periods';
import { CLASSIFIED_CATEGORIES } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';
import type { Formatter } from '../../i18n/createFormatter';
import type { GraphBar, Overview } from '../../logbook/reports/overview';
import { usePeriodLabel } from '../reports/usePeriodLabel';
import { CATEGORY_CLASS_NAMES } from './categoryColors';

const MAX_BAR_HEIGHT = 104;
const MIN_SEGMENT_HEIGHT = 4;
/** With more bars, there is room for one letter below each, and for the km above the tallest only. */
const MAX_WIDE_BAR_COUNT = 6;

function getBarKmTenths({ categories }: GraphBar): number {
  return sumBy(CLASSIFIED_CATEGORIES, (category) => categories[category].kmTenths);
}

function formatAxisLabel({ formatWithPattern }: Formatter, { from, to }: DateRange, unit: GraphUnit, isWide: boolean) {
  if (unit === 'month') return formatWithPattern(from, isWide ? 'LLL' : 'LLLLL');
  const pattern = unit === 'year' ? 'yyyy' : 'd';
  const [first, last] = [formatWithPattern(from, pattern), formatWithPattern(to, pattern)];
  return first === last ? first : `${first}–${last.slice(-2)}`;
}

/** Stacked bars of km per category. Each bar is one element for screen readers, with its dates and km. */
export function KilometreGraph({ unit, bars }: Overview['graph']) {
  const { t } = useTranslation();
  const formatter = useFormat();
  const getPeriodLabel = usePeriodLabel();
  const maxKmTenths = Math.max(...bars.map(getBarKmTenths));
  const tallestBar = bars.find((bar) => getBarKmTenths(bar) === maxKmTenths);
  const isWide = bars.length <= MAX_WIDE_BAR_COUNT;

  function describeBar(bar: GraphBar): string {
    const values = CLASSIFIED_CATEGORIES.map(
      (category) => `${t(`common.category.${category}`)} ${formatter.formatKm(bar.categories[category].kmTenths)}`,
    );
    return `${getPeriodLabel(bar)}: ${values.join(', ')}`;
  }

  return (
    <View className="flex-row items-end">
      {bars.map((bar) => {
        const kmTenths = getBarKmTenths(bar);
        return (
          <View
            key={bar.from}
            accessible
            role="img"
            aria-label={describeBar(bar)}
            className="flex-1 items-center gap-1"
          >
            {kmTenths > 0 && (isWide || bar === tallestBar) && (
              <AppText variant="smallStrong" color="muted" maxFontSizeMultiplier={1.2} className="w-16 text-center">
                {formatter.formatInteger(kmTenths / 10)}
              </AppText>
            )}
            <View className="w-2/3 max-w-8 flex-col-reverse gap-0.5">
              {kmTenths === 0 && <View className="h-1 rounded-full bg-border" />}
              {CLASSIFIED_CATEGORIES.filter((category) => bar.categories[category].kmTenths > 0).map((category) => {
                const height = (bar.categories[category].kmTenths / maxKmTenths) * MAX_BAR_HEIGHT;
                return (
                  <View
                    key={category}
                    className={`rounded-[5px] ${CATEGORY_CLASS_NAMES[category]}`}
                    style={{ height: Math.max(MIN_SEGMENT_HEIGHT, height) }}
                  />
                );
              })}
            </View>
            <AppText variant="small" color="muted" maxFontSizeMultiplier={1.2} numberOfLines={1} adjustsFontSizeToFit>
              {formatAxisLabel(formatter, bar, unit, isWide)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
