import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../constants/icons';
import { SHADOWS } from '../../constants/theme';
import { EXPORT_FORMATS, type ExportFormat } from '../../exports/exportOptions';
import { useServices } from '../../hooks/useRuntime';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  logbook: 'book',
  csv: 'grid',
  datev: 'calculator',
  receipt: 'receipt',
};

interface FormatTileProps {
  format: ExportFormat;
  isSelected: boolean;
  onPress(): void;
}

function FormatTile({ format, isSelected, onPress }: FormatTileProps) {
  const { t } = useTranslation();
  const { title, description } = t(`exports.formats.${format}`, { returnObjects: true });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${title}, ${description}`}
      onPress={onPress}
      style={SHADOWS.card}
      className={`flex-1 gap-2 rounded-card border p-3.5 ${isSelected ? 'border-selected bg-hero' : 'border-border bg-card'}`}
    >
      <View className="flex-row items-start justify-between">
        <IconCircle
          name={FORMAT_ICONS[format]}
          color={isSelected ? 'onBrand' : 'text'}
          background={isSelected ? 'brand' : 'inset'}
        />
        {isSelected && <Icon name="checkmark-circle" color="brand" />}
      </View>
      <View>
        <AppText variant="bodyStrong" color={isSelected ? 'onHero' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption" color={isSelected ? 'onHeroMuted' : 'muted'}>
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

export function FormatPicker({ value, onChange }: { value: ExportFormat; onChange(format: ExportFormat): void }) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectFormat(format: ExportFormat) {
    haptics.playFeedback('selection');
    onChange(format);
  }

  return (
    <View role="radiogroup" aria-label={t('exports.format')} className="gap-2.5">
      {chunk(EXPORT_FORMATS, 2).map((rowFormats) => (
        <View key={rowFormats.join()} className="flex-row gap-2.5">
          {rowFormats.map((format) => (
            <FormatTile
              key={format}
              format={format}
              isSelected={format === value}
              onPress={() => selectFormat(format)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
