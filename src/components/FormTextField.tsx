import { TextField, type TextFieldProps } from './TextField';

/** The part of a @tanstack/react-form field that a text input needs. */
export interface TextFieldApi {
  state: { value: string; meta: { errors: readonly (string | { message: string } | undefined)[] } };
  handleChange(value: string): void;
  handleBlur(): void;
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'> {
  field: TextFieldApi;
  /** Turns a validator's message into the shown text, where the schema reports codes. */
  translateError?(message: string): string;
}

/** A TextField bound to a form field. It shows the field's first error. */
export function FormTextField({ field, translateError, ...textFieldProps }: FormTextFieldProps) {
  const [firstError] = field.state.meta.errors;
  const message = typeof firstError === 'object' ? firstError.message : firstError;
  return (
    <TextField
      value={field.state.value}
      onChangeText={(text) => field.handleChange(text)}
      onBlur={() => field.handleBlur()}
      error={message && translateError ? translateError(message) : message}
      {...textFieldProps}
    />
  );
}
