import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder, unless there is one. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, placeholder = label, className = '', ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-full border-[1.5px] bg-card pl-4 pr-1 ${isFocused ? 'border-selected' : 'border-border'} ${className}`}
    >
      <Icon name="search" size={18} color="muted" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-w-0 flex-1 self-stretch px-2 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          small
          variant="plain"
          icon="close-circle"
          label={t('common.actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
