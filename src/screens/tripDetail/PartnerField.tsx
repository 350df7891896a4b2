import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { LIMITS } from '../../domain/limits';
import type { BusinessPartner } from '../../domain/records';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook } from '../../hooks/useRuntime';
import { findOrCreatePartner } from '../../logbook/records/partners';
import { getPartnerSuggestions } from '../../logbook/records/partnerSuggestions';

interface PartnerFieldProps extends Omit<TextFieldProps, 'label' | 'onFocus' | 'hint'> {
  /** Called when the user picks a suggestion or adds the typed name. The caller then sets `value` to the name. */
  onSelect(partner: BusinessPartner): void;
  /** Shows the recent partners below an empty field even before it gets the focus. */
  isRequired?: boolean;
  /** Shown below the suggestions, so that it does not move them. */
  note?: string;
}

/** A partner's name with suggestions. Typing alone creates no partner. */
export function PartnerField({ onSelect, isRequired, note, ...fieldProps }: PartnerFieldProps) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const showError = useErrorToast();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const name = fieldProps.value.trim();
  const { partners, isKnownName } = useLogbookQuery(getPartnerSuggestions, name);
  const canAdd = name !== '' && !isKnownName && name.length <= LIMITS.shortTextLength;
  const isChoosing = hasBeenFocused || (name === '' ? isRequired : !isKnownName);
  const showsChips = !fieldProps.readOnly && isChoosing && (canAdd || partners.length > 0);

  function selectPartner(partner: BusinessPartner) {
    onSelect(partner);
    setHasBeenFocused(false);
    Keyboard.dismiss();
  }

  function addPartner() {
    try {
      selectPartner(findOrCreatePartner(logbook, name));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <View className="gap-2">
      <TextField
        label={t('common.tripField.partnerId')}
        placeholder={t('tripDetail.form.partnerPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        characterLimit={LIMITS.shortTextLength}
        onFocus={() => setHasBeenFocused(true)}
        {...fieldProps}
      />
      {showsChips && (
        <View className="flex-row flex-wrap gap-2">
          {partners.map((partner) => (
            <Chip key={partner.id} label={partner.name} onPress={() => selectPartner(partner)} />
          ))}
          {canAdd && <Chip icon="add" label={t('tripDetail.form.addPartner', { name })} onPress={addPartner} />}
        </View>
      )}
      {note ? (
        <AppText variant="caption" color="muted" className="px-1">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
