import { FONTS, RADII } from '../../src/constants/theme';
import { useTheme } from '../../src/hooks/useTheme';
import type { DateTimePickerProps, DateTimePickerService } from '../../src/services/dateTimePicker';

function Picker({ mode, label, value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid="date-time-input"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        width: '100%',
        padding: 16,
        borderRadius: RADII.control,
        font: `18px ${FONTS.semibold}`,
        color: colors.text,
        background: colors.inset,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const previewDateTimePicker: DateTimePickerService = { presentation: 'inline', Picker };
