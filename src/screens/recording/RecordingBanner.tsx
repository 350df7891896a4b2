import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRecordingStatus } from '../../hooks/useRecordingStatus';
import { useWorkspace } from '../../hooks/useRuntime';
import { useRecordingBlocker } from './useRecordingBlocker';

/** Says why trips are or were being missed. Renders nothing while recording is in order. */
export function RecordingBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { recorder } = useWorkspace();
  const blocker = useRecordingBlocker();
  const hasStartFailed = useRecordingStatus((status) => status.hasStartFailed);
  const warning = useRecordingStatus((status) => status.warning);

  if (blocker || hasStartFailed) {
    const action = blocker
      ? { label: t('recording.banner.fix'), onPress: () => navigation.navigate('Permissions') }
      : { label: t('common.actions.retry'), onPress: () => void recorder.resume().catch(showError) };
    const message = t(`recording.banner.${blocker ?? 'startFailed'}`);
    return (
      <Notice
        tone="alert"
        title={t('recording.banner.title')}
        message={message}
        action={action}
        className={className}
      />
    );
  }
  if (!warning) return null;
  return (
    <Notice
      tone="warning"
      title={t(`recording.notifications.${warning}.title`)}
      message={t(`recording.notifications.${warning}.body`)}
      action={{ label: t('common.actions.dismiss'), onPress: recorder.dismissWarning }}
      className={className}
    />
  );
}
