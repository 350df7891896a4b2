import { useTranslation } from 'react-i18next';
import { FormTextField, type TextFieldApi } from '../../components/FormTextField';
import type { TextFieldProps } from '../../components/TextField';
import { LIMITS } from '../../domain/limits';
import type { InputRegistry } from './inputRegistry';

const NAME_PROPS = { autoCapitalize: 'words', autoCorrect: false, characterLimit: LIMITS.shortTextLength } as const;
const DIGITS_PROPS = { inputMode: 'numeric' } as const;

const INPUT_PROPS = {
  vehicleName: NAME_PROPS,
  plate: { ...NAME_PROPS, autoCapitalize: 'characters' },
  odometerKm: { ...DIGITS_PROPS, suffix: 'km' },
  companyName: { ...NAME_PROPS, autoComplete: 'organization' },
  postalAddress: { multiline: true, autoCapitalize: 'words', characterLimit: LIMITS.postalAddressLength },
  commuteDistanceKm: { inputMode: 'decimal', suffix: 'km' },
  expenseAccount: DIGITS_PROPS,
  contraAccount: DIGITS_PROPS,
  consultantNo: DIGITS_PROPS,
  clientNo: DIGITS_PROPS,
  partnerName: NAME_PROPS,
  defaultPurpose: { characterLimit: LIMITS.shortTextLength },
  locationName: NAME_PROPS,
  address: NAME_PROPS,
} satisfies Record<string, Partial<TextFieldProps>>;

interface RecordFieldProps extends Pick<TextFieldProps, 'hint' | 'className'> {
  /** Selects the label, the placeholder and the keyboard. */
  type: keyof typeof INPUT_PROPS;
  field: TextFieldApi & { name: string };
  inputs: InputRegistry;
}

/** A text field of a record form. Its return key moves to the next one. */
export function RecordField({ type, field, inputs, ...frameProps }: RecordFieldProps) {
  const { t } = useTranslation();
  const inputProps: Partial<TextFieldProps> = INPUT_PROPS[type];
  const returnKeyProps: Partial<TextFieldProps> = {
    submitBehavior: 'submit',
    enterKeyHint: 'next',
    onSubmitEditing: () => inputs.focusNextInput(field.name),
  };
  return (
    <FormTextField
      ref={(input) => inputs.registerInput(field.name, input)}
      field={field}
      label={t(`records.fields.${type}.label`)}
      placeholder={t(`records.fields.${type}.placeholder`)}
      {...(inputProps.multiline ? {} : returnKeyProps)}
      {...inputProps}
      {...frameProps}
    />
  );
}
