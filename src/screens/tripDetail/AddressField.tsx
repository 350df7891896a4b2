import { Keyboard, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormTextField, type TextFieldApi } from '../../components/FormTextField';
import { LIMITS } from '../../domain/limits';
import { createSearchKey } from '../../domain/text';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import type { Logbook } from '../../logbook/logbook';
import { listPlainRecords } from '../../logbook/records/records';

const MAX_SUGGESTION_COUNT = 4;

interface AddressFieldProps {
  field: TextFieldApi;
  label: string;
  placeholder: string;
  translateError(message: string): string;
}

function searchSavedLocations(logbook: Logbook, searchText: string) {
  const searchKey = createSearchKey(searchText);
  return listPlainRecords(logbook, 'savedLocations')
    .filter(({ name, address, deleted }) => !deleted && createSearchKey(`${name}\n${address}`).includes(searchKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** A typed address, with the saved locations that match it. */
export function AddressField({ field, ...fieldProps }: AddressFieldProps) {
  const { value } = field.state;
  const locations = useLogbookQuery(searchSavedLocations, value);

  function selectAddress(address: string) {
    field.handleChange(address);
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2">
      <FormTextField
        field={field}
        characterLimit={LIMITS.shortTextLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        {...fieldProps}
      />
      {locations.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {locations.map(({ id, name, address }) => (
            <Chip
              key={id}
              icon="bookmark"
              label={name}
              accessibilityLabel={`${fieldProps.label}: ${name}`}
              selected={value === (address || name)}
              onPress={() => selectAddress(address || name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
