import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findEmailError, normaliseEmail } from '../../../account/signInInput';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useRuntime } from '../../../hooks/useRuntime';
import { resolveLanguage } from '../../../i18n/createI18n';
import { useSignInRequest } from './useSignInRequest';

interface EmailStepProps {
  initialEmail: string;
  /** The address of the expired session, if there is one. */
  expiredEmail: string | undefined;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, expiredEmail, onCodeSent }: EmailStepProps) {
  const { t, i18n } = useTranslation();
  const { account } = useRuntime();
  const request = useSignInRequest();
  const [input, setInput] = useState(initialEmail);
  const email = normaliseEmail(input);
  const isOtherAccount = expiredEmail !== undefined && email !== expiredEmail;

  function changeInput(text: string) {
    setInput(text);
    request.setError(null);
  }

  async function sendCode() {
    if (request.isPending) return;
    const inputError = findEmailError(email);
    if (inputError) return request.setError(inputError);
    const error = await request.send(() => account.requestSignInCode(email, resolveLanguage(i18n.language)));
    if (!error) onCodeSent(email);
  }

  return (
    <>
      <View className="gap-1">
        <AppText variant="heading" role="heading">
          {t(expiredEmail ? 'onboarding.signIn.expiredTitle' : 'onboarding.signIn.emailTitle')}
        </AppText>
        <AppText color="muted">
          {t(expiredEmail ? 'onboarding.signIn.expiredBody' : 'onboarding.signIn.emailBody')}
        </AppText>
      </View>
      <TextField
        label={t('onboarding.signIn.emailLabel')}
        placeholder={t('onboarding.signIn.emailPlaceholder')}
        hint={isOtherAccount ? t('onboarding.signIn.otherAccountHint', { email: expiredEmail }) : undefined}
        error={request.errorText}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
      />
      <Button variant="navy" label={t('onboarding.signIn.sendCode')} loading={request.isPending} onPress={sendCode} />
    </>
  );
}
