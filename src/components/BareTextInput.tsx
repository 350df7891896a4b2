import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, TEXT_STYLES } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** A TextInput in the app's type and colours. The box around it shows the focus. */
export function BareTextInput({ style, ...inputProps }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors } = useTheme();
  // The placeholder is lighter, so that it is not mistaken for a value.
  const fontFamily = inputProps.value ? FONTS.semibold : FONTS.medium;
  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.text}
      style={[TEXT_STYLES.input, { fontFamily, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 }, style]}
      {...inputProps}
    />
  );
}
