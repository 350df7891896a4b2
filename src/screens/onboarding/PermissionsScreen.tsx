import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OnboardingScreen } from '../../components/OnboardingScreen';
import { StackScreen } from '../../components/StackScreen';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook, useServices } from '../../hooks/useRuntime';
import { getPreferences, updatePreferences } from '../../logbook/preferences';
import { PermissionList } from '../recording/PermissionList';
import { useRecordingBlocker } from '../recording/useRecordingBlocker';

function ContinueButton() {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const showError = useErrorToast();
  const blocker = useRecordingBlocker();

  function completeStep() {
    try {
      updatePreferences(logbook, { hasSeenPermissions: true });
    } catch (error) {
      showError(error);
    }
  }

  return blocker ? (
    <Button variant="quiet" label={t('recording.permissions.continueWithoutRecording')} onPress={completeStep} />
  ) : (
    <Button label={t('common.actions.continue')} onPress={completeStep} />
  );
}

/** The second onboarding step, and afterwards the `Permissions` route. */
export function PermissionsScreen() {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const [isOnboarding] = useState(() => !getPreferences(logbook).hasSeenPermissions);
  const description = t(`recording.permissions.description.${useServices().device.platform}`);

  if (isOnboarding) {
    return (
      <OnboardingScreen
        step={2}
        title={t('recording.permissions.title')}
        description={description}
        footer={<ContinueButton />}
      >
        <PermissionList />
      </OnboardingScreen>
    );
  }
  return (
    <StackScreen title={t('recording.permissions.screenTitle')}>
      <AppText color="muted" className="px-1">
        {description}
      </AppText>
      <PermissionList />
    </StackScreen>
  );
}
