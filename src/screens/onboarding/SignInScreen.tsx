import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { CodeStep } from './signIn/CodeStep';
import { EmailStep } from './signIn/EmailStep';
import { SignInLayout } from './signIn/SignInLayout';

export function SignInScreen() {
  const { sessionStore } = useRuntime();
  // On this screen, a user in the session store is one whose session has expired.
  const [expiredEmail] = useState(() => sessionStore.getState().user?.email);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <SignInLayout>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} expiredEmail={expiredEmail} onCodeSent={showCodeStep} />
      )}
    </SignInLayout>
  );
}
