import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { IconName } from '../constants/icons';
import { AppText } from './AppText';
import { FieldFrame, getFieldBoxClassName, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface PickerFieldOptions extends FieldFrameProps {
  placeholder?: string;
  /** Shows a lock and ignores presses. */
  readOnly?: boolean;
  /** Adds a button that empties an optional field. */
  onClear?(): void;
}

interface PickerFieldProps extends PickerFieldOptions {
  valueText: string | undefined;
  icon: IconName;
  onPress(): void;
}

/** A field that opens a picker. Screen readers announce "label, value". */
export function PickerField(props: PickerFieldProps) {
  const { valueText, placeholder, icon, readOnly, onPress, onClear, ...frameProps } = props;
  const { t } = useTranslation();
  const shownText = valueText ?? placeholder ?? t('common.choose');
  const canClear = onClear && valueText !== undefined && !readOnly;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <View className={getFieldBoxClassName({ error: props.error, readOnly })}>
        <Touchable
          label={`${props.label}, ${shownText}`}
          disabled={readOnly}
          onPress={openPicker}
          className="flex-1 flex-row items-center gap-2 self-stretch px-4 py-3"
        >
          <AppText
            variant={valueText ? 'input' : 'body'}
            color={valueText ? 'text' : 'muted'}
            numberOfLines={2}
            className="flex-1"
          >
            {shownText}
          </AppText>
          {!canClear && <Icon name={readOnly ? 'lock-closed' : icon} size={readOnly ? 16 : 18} color="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.actions.clearField', { label: props.label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
