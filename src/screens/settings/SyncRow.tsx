import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useWorkspace } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { countUnsentChanges } from '../../logbook/outbox';
import type { SyncStatus } from '../../sync/syncStatus';

const STATE_ICONS = {
  offline: 'cloud-offline',
  syncing: 'cloud-upload',
  failed: 'cloud-offline',
  synced: 'cloud-done',
} as const;

function getSyncState({ isOnline, isSyncing, failure }: SyncStatus, unsentCount: number): keyof typeof STATE_ICONS {
  if (!isOnline) return 'offline';
  if (isSyncing) return 'syncing';
  if (failure) return 'failed';
  return unsentCount > 0 ? 'syncing' : 'synced';
}

/** Shows the sync status. A press syncs now. */
export function SyncRow() {
  const { t } = useTranslation();
  const { syncEngine } = useWorkspace();
  const unsentCount = useLogbookQuery(countUnsentChanges);
  const state = getSyncState(useSyncStatus(), unsentCount);
  return (
    <ListRow
      icon={STATE_ICONS[state]}
      title={t('settings.row.sync')}
      value={t(`settings.sync.${state}`)}
      subtitle={unsentCount > 0 ? t('settings.sync.unsent', { count: unsentCount }) : undefined}
      accessory={<Icon name="refresh" size={16} color="muted" />}
      onPress={syncEngine.requestSync}
    />
  );
}
