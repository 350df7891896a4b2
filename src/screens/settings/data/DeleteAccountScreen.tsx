import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { StackScreen } from '../../../components/StackScreen';
import { TextField } from '../../../components/TextField';
import { useLogbookQuery } from '../../../hooks/useLogbookQuery';
import { useRuntime, useWorkspace } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { getEntitlement } from '../../../logbook/entitlement';
import { AccountExportCard } from './AccountExportCard';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const { user } = useWorkspace();
  const showToast = useToast();
  const { isPremium } = useLogbookQuery(getEntitlement);
  const [confirmation, setConfirmation] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'offline' | 'failed'>('idle');
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  async function deleteAccount() {
    setStatus('deleting');
    try {
      await account.deleteAccount();
      showToast({ message: t('settings.deleteAccount.deleted') });
    } catch {
      services.haptics.playFeedback('error');
      setStatus(services.network.isOnline() ? 'failed' : 'offline');
    }
  }

  const footer = (
    <>
      {(status === 'offline' || status === 'failed') && (
        <Notice tone="danger" message={t(`settings.deleteAccount.${status}`)} />
      )}
      <Button
        variant="danger"
        label={t('settings.deleteAccount.action')}
        disabled={!isConfirmed}
        loading={status === 'deleting'}
        onPress={deleteAccount}
      />
    </>
  );
  return (
    <StackScreen title={t('settings.deleteAccount.title')} footer={footer}>
      <Notice
        tone="danger"
        title={t('settings.deleteAccount.warningTitle')}
        message={t('settings.deleteAccount.warningBody', { email: user.email })}
      />
      <AccountExportCard
        title={t('settings.deleteAccount.exportTitle')}
        body={t('settings.deleteAccount.exportBody')}
      />
      {isPremium && <Notice tone="warning" message={t('settings.deleteAccount.subscriptionHint')} />}
      <TextField
        label={t('settings.deleteAccount.confirmationLabel', { word: CONFIRMATION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </StackScreen>
  );
}
