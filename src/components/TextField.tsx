import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { BareTextInput } from './BareTextInput';
import { FieldFrame, getFieldBoxClassName, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'maxLength' | 'editable' | 'style'> {
  value: string;
  /** A unit at the right, such as `km`. */
  suffix?: string;
  /** Longer text is kept and gets an error at once. `maxLength` is not offered, because it truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

/** A labelled text input. With `readOnly` it shows a lock. */
export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, className, suffix, characterLimit, onFocus, onBlur, ...inputProps } = props;
  const { value, readOnly, multiline } = inputProps;
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = characterLimit !== undefined && value.trim().length > characterLimit;
  const shownError = error ?? (isTooLong ? t('common.input.tooLong', { limit: characterLimit }) : undefined);

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={shownError} className={className}>
      <View className={getFieldBoxClassName({ error: shownError, isFocused: isFocused && !readOnly, readOnly })}>
        <BareTextInput
          aria-label={label}
          accessibilityHint={shownError ?? hint}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch px-4 py-3.5 ${multiline && !readOnly ? 'min-h-24' : ''}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix || readOnly ? (
          <View className="-ml-2 flex-row items-center gap-2 pr-4">
            {suffix ? <AppText color="muted">{suffix}</AppText> : null}
            {readOnly && <Icon name="lock-closed" size={16} color="muted" />}
          </View>
        ) : null}
      </View>
    </FieldFrame>
  );
}
