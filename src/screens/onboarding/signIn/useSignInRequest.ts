import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { classifySignInError, type SignInError } from '../../../account/signInInput';
import { useServices } from '../../../hooks/useRuntime';
import { useCountdown } from './useCountdown';

export interface SignInRequest {
  isPending: boolean;
  errorText: string | undefined;
  setError(error: SignInError | null): void;
  /** Resolves with the reason why `request` failed, which it also shows, or with null. */
  send(request: () => Promise<void>): Promise<SignInError | null>;
}

/** Tracks the requests of one sign-in step and words their errors. */
export function useSignInRequest(): SignInRequest {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [currentError, setCurrentError] = useState<SignInError | null>(null);
  const retryCountdown = useCountdown();

  function setError(error: SignInError | null) {
    setCurrentError(error);
    if (error) haptics.playFeedback('error');
    retryCountdown.start(error?.code === 'tooManyAttempts' ? error.retryAfterSeconds : 0);
  }

  async function send(request: () => Promise<void>) {
    setError(null);
    setIsPending(true);
    const error = await request().then(() => null, classifySignInError);
    setIsPending(false);
    setError(error);
    return error;
  }

  function getErrorText(): string | undefined {
    if (!currentError) return undefined;
    if (currentError.code !== 'tooManyAttempts') return t(`onboarding.signIn.error.${currentError.code}`);
    const minuteCount = Math.ceil(retryCountdown.secondsLeft / 60);
    if (minuteCount === 0) return undefined;
    const duration =
      minuteCount > 90
        ? t('onboarding.signIn.hours', { count: Math.ceil(minuteCount / 60) })
        : t('onboarding.signIn.minutes', { count: minuteCount });
    return t('onboarding.signIn.error.tooManyAttempts', { duration });
  }

  return { isPending, errorText: getErrorText(), setError, send };
}
