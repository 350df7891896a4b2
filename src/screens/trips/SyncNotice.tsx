import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useWorkspace } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Says that the device is offline or that the last sync failed; otherwise it is empty. */
export function SyncNotice() {
  const { t } = useTranslation();
  const { syncEngine } = useWorkspace();
  const { isOnline, failure } = useSyncStatus();

  if (!isOnline) return <Notice tone="neutral" icon="cloud-offline-outline" message={t('trips.offline')} />;
  if (failure === null) return null;
  const action = { label: t('common.actions.retry'), onPress: () => void syncEngine.requestSync() };
  return <Notice tone="warning" icon="cloud-offline-outline" message={t('trips.syncFailed')} action={action} />;
}
