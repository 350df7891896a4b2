import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ProgressBar } from '../../components/ProgressBar';
import { RouteIllustration } from '../../components/RouteIllustration';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRuntime, useWorkspace } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../hooks/useTheme';
import type { SyncStatus } from '../../sync/syncStatus';

function getFailureTextKey({ isOnline, failure }: SyncStatus) {
  if (!isOnline) return 'onboarding.restore.offlineBody';
  return failure === 'device' ? 'onboarding.restore.deviceBody' : 'onboarding.restore.failedBody';
}

/** Shown until the first pull of an existing account completes, since only then is it known whether Setup is done. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { account } = useRuntime();
  const { syncEngine } = useWorkspace();
  const showError = useErrorToast();
  const status = useSyncStatus();
  const { restoreProgress } = status;
  const hasFailed = status.failure !== null && !status.isSyncing;

  const footer = (
    <>
      {hasFailed && <Button label={t('common.actions.retry')} icon="refresh" onPress={syncEngine.requestSync} />}
      <Button variant="plain" label={t('settings.signOut.action')} onPress={() => account.signOut().catch(showError)} />
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <View className="grow items-center justify-center gap-6 px-4 py-8">
        {hasFailed ? (
          <IconCircle name="cloud-offline" size={96} color="warning" background="warningTint" />
        ) : (
          <RouteIllustration />
        )}
        <View aria-live="polite" className="gap-2">
          <AppText variant="title" role="heading" className="text-center">
            {t(hasFailed ? 'onboarding.restore.failedTitle' : 'onboarding.restore.title')}
          </AppText>
          <AppText color="muted" className="text-center">
            {t(hasFailed ? getFailureTextKey(status) : 'onboarding.restore.body')}
          </AppText>
        </View>
        {restoreProgress && (
          <View className="w-full max-w-72 gap-2">
            <ProgressBar
              label={t('onboarding.restore.progressLabel')}
              progress={restoreProgress.receivedCount / Math.max(1, restoreProgress.totalCount)}
            />
            <AppText variant="caption" color="muted" className="text-center">
              {t('onboarding.restore.progress', { ...restoreProgress })}
            </AppText>
          </View>
        )}
        {!restoreProgress && !hasFailed && <ActivityIndicator color={colors.text} aria-label={t('common.loading')} />}
      </View>
    </ScreenFrame>
  );
}
