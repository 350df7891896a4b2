import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { TextField } from '../../components/TextField';
import { parseNumberInput } from '../../domain/numberInput';
import { ODOMETER_RULE } from '../../domain/tripForm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLogbook } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { translateNumberInputError } from '../../i18n/inputErrors';
import { addOdometerReading } from '../../logbook/records/odometer';

export function ReadingForm({ vehicleId, calculatedKm }: { vehicleId: string; calculatedKm: number }) {
  const { t } = useTranslation();
  const { formatInteger, formatWholeKm } = useFormat();
  const logbook = useLogbook();
  const showToast = useToast();
  const showError = useErrorToast();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmpty = text.trim() === '';
  const leaveGuard = useLeaveGuard(!isEmpty);
  const input = parseNumberInput(text, ODOMETER_RULE);
  const readingKm = input.error ? null : input.value;

  function getErrorText(): string | undefined {
    if (!wasSubmitted || readingKm !== null) return undefined;
    return input.error ? translateNumberInputError(t, input.error, ODOMETER_RULE) : t('common.input.required');
  }

  function getHintText(): string {
    if (readingKm === null) return t('odometer.readingHint');
    if (readingKm === calculatedKm) return t('odometer.matches');
    const distance = formatWholeKm(Math.abs(readingKm - calculatedKm));
    return t(readingKm > calculatedKm ? 'odometer.higher' : 'odometer.lower', { distance });
  }

  function saveReading(): void {
    setWasSubmitted(readingKm === null);
    if (readingKm === null) return;
    try {
      addOdometerReading(logbook, vehicleId, readingKm);
      setText('');
      Keyboard.dismiss();
      showToast({ tone: 'success', message: t('odometer.readingSaved') });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card className="gap-3">
      <TextField
        label={t('odometer.readingLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveReading}
        placeholder={formatInteger(calculatedKm)}
        inputMode="numeric"
        suffix="km"
        hint={getHintText()}
        error={getErrorText()}
      />
      <Button label={t('odometer.saveReading')} disabled={isEmpty} onPress={saveReading} />
      <DiscardChangesDialog guard={leaveGuard} />
    </Card>
  );
}
