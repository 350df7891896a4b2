import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useRuntime, useWorkspace } from '../../hooks/useRuntime';
import { countUnsentChanges } from '../../logbook/outbox';

export function SignOutButton() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { syncEngine } = useWorkspace();
  const showError = useErrorToast();
  const unsentCount = useLogbookQuery(countUnsentChanges);
  const [isAsking, setIsAsking] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasUnsentChanges = unsentCount > 0;

  function askForConfirmation() {
    setIsAsking(true);
    // If this succeeds, the warning disappears while the user reads it.
    if (hasUnsentChanges) void syncEngine.requestSync();
  }

  async function signOut() {
    setIsSigningOut(true);
    await account.signOut().catch(showError);
    setIsSigningOut(false);
  }

  return (
    <>
      <Button variant="danger" label={t('settings.signOut.action')} onPress={askForConfirmation} className="mt-1" />
      <Dialog
        visible={isAsking}
        destructive
        icon={hasUnsentChanges ? 'cloud-offline' : 'log-out'}
        title={
          hasUnsentChanges ? t('settings.signOut.unsentTitle', { count: unsentCount }) : t('settings.signOut.title')
        }
        message={t(hasUnsentChanges ? 'settings.signOut.unsentBody' : 'settings.signOut.body')}
        confirm={{
          label: t(hasUnsentChanges ? 'settings.signOut.confirmUnsent' : 'settings.signOut.action'),
          loading: isSigningOut,
          onPress: signOut,
        }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
