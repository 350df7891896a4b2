import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { translateTripViolation } from '../i18n/inputErrors';
import { LogbookError } from '../logbook/errors';
import { useToast } from './useToast';

/** Returns a function that shows why a command failed. `fallbackMessage` replaces the text for unexpected errors. */
export function useErrorToast(): (error: unknown, fallbackMessage?: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return useCallback(
    (error, fallbackMessage = t('common.errors.unexpected')) => {
      if (!(error instanceof LogbookError)) {
        console.warn('Command failed', error);
        showToast({ tone: 'error', message: fallbackMessage });
        return;
      }
      const violationTexts = error.violations.map((violation) => translateTripViolation(t, violation));
      showToast({ tone: 'error', message: violationTexts.join(' ') || t(`common.errors.${error.code}`) });
    },
    [showToast, t],
  );
}
