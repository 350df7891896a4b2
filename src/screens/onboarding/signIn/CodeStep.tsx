import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../account/signInInput';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useRuntime } from '../../../hooks/useRuntime';
import { resolveLanguage } from '../../../i18n/createI18n';
import { CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';
import { useSignInRequest } from './useSignInRequest';

const RESEND_DELAY_SECONDS = 45;

function TextLink({ label, disabled, onPress }: { label: string; disabled: boolean; onPress(): void }) {
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} className="min-h-12 justify-center px-1">
      <AppText variant="captionStrong" color={disabled ? 'muted' : 'text'} style={{ fontVariant: ['tabular-nums'] }}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t, i18n } = useTranslation();
  const { account } = useRuntime();
  const request = useSignInRequest();
  const resendCountdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);

  useAndroidBack(true, onChangeEmail);

  async function submitCode(submittedCode: string) {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) return request.setError({ code: 'incompleteCode' });
    setIsResent(false);
    const error = await request.send(() => account.verifySignInCode(email, submittedCode));
    // After a connection failure the code stays, so that one press retries it.
    if (error?.code === 'wrongCode') setCode('');
  }

  function changeCode(nextCode: string) {
    if (request.isPending || nextCode === code) return;
    setCode(nextCode);
    request.setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode() {
    const error = await request.send(() => account.requestSignInCode(email, resolveLanguage(i18n.language)));
    setIsResent(!error);
    if (error) return;
    setCode('');
    resendCountdown.start(RESEND_DELAY_SECONDS);
  }

  const countdown = `0:${String(resendCountdown.secondsLeft).padStart(2, '0')}`;
  const canResend = resendCountdown.secondsLeft === 0;
  return (
    <>
      <View className="mb-1 gap-1">
        <AppText variant="heading" role="heading">
          {t('onboarding.signIn.codeTitle')}
        </AppText>
        <AppText color="muted">
          {t('onboarding.signIn.codeSentTo')} <AppText variant="bodyStrong">{email}</AppText>
        </AppText>
      </View>
      <CodeInput label={t('onboarding.signIn.codeLabel')} code={code} error={request.errorText} onChange={changeCode} />
      {isResent && !request.errorText && <Notice tone="success" message={t('onboarding.signIn.resent')} />}
      <Button
        variant="navy"
        label={t('onboarding.signIn.submit')}
        loading={request.isPending}
        onPress={() => submitCode(code)}
      />
      <View className="-my-1 flex-row flex-wrap justify-between gap-x-2">
        <TextLink label={t('onboarding.signIn.changeEmail')} disabled={request.isPending} onPress={onChangeEmail} />
        <TextLink
          label={canResend ? t('onboarding.signIn.resend') : t('onboarding.signIn.resendIn', { countdown })}
          disabled={!canResend || request.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}
