import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../hooks/useRuntime';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimePromptProps extends Omit<DateTimePickerProps, 'language' | 'onCancel'> {
  /** Called when the user confirms or cancels; `onChange` follows a confirmation. */
  onClose(): void;
}

/** Shows the platform's date or time picker for as long as it is mounted. */
export function DateTimePrompt({ onChange, onClose, ...pickerProps }: DateTimePromptProps) {
  const { t, i18n } = useTranslation();
  const { presentation, Picker } = useServices().dateTimePicker;
  const [pendingValue, setPendingValue] = useState(pickerProps.value);
  const commonProps = { ...pickerProps, language: i18n.language, onCancel: onClose };

  function confirmValue(value: string) {
    onClose();
    onChange(value);
  }

  if (presentation === 'dialog') return <Picker {...commonProps} onChange={confirmValue} />;
  return (
    <Sheet
      visible
      title={pickerProps.label}
      onClose={onClose}
      footer={<Button label={t('common.actions.done')} onPress={() => confirmValue(pendingValue)} />}
    >
      <View className="items-center">
        <Picker {...commonProps} value={pendingValue} onChange={setPendingValue} />
      </View>
    </Sheet>
  );
}
