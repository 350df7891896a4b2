import range from 'lodash/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../../account/signInInput';
import { AppText } from '../../../components/AppText';
import { BareTextInput } from '../../../components/BareTextInput';
import { FieldFrame } from '../../../components/FieldFrame';

interface CodeInputProps {
  label: string;
  code: string;
  error: string | undefined;
  onChange(code: string): void;
}

// iOS sends no touches to a view whose opacity is below 0.01, and pasting needs a long press.
const INVISIBLE_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

/** Six boxes under one invisible input, which keeps paste, autofill and screen readers working. */
export function CodeInput({ label, code, error, onChange }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClassName(index: number): string {
    if (isFocused && index === code.length) return 'border-selected';
    return error && index >= code.length ? 'border-danger' : 'border-border';
  }

  return (
    <FieldFrame label={label} hideLabel error={error}>
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {range(SIGN_IN_CODE_LENGTH).map((index) => (
            <View
              key={index}
              className={`flex-1 items-center rounded-inset border-[1.5px] bg-ground py-3.5 ${getBorderClassName(index)}`}
            >
              <AppText variant="heading" maxFontSizeMultiplier={1.5}>
                {code[index] ?? ' '}
              </AppText>
            </View>
          ))}
        </View>
        <BareTextInput
          aria-label={label}
          value={code}
          onChangeText={(text) => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={INVISIBLE_INPUT_STYLE}
        />
      </View>
    </FieldFrame>
  );
}
