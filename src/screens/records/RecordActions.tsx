import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { findTripDefaults, updatePreferences } from '../../logbook/preferences';
import {
  archiveRecord,
  canArchiveRecord,
  restoreRecord,
  type ArchivableCollection,
} from '../../logbook/records/recordCommands';

interface RecordActionsProps {
  collection: ArchivableCollection;
  record: { id: string; name: string; archived: boolean };
}

/** The rows below a form that take effect at once: use for new trips, archive and restore. */
export function RecordActions({ collection, record }: RecordActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const showToast = useToast();
  const showError = useErrorToast();
  const tripDefaults = useLogbookQuery(findTripDefaults);
  const canArchive = useLogbookQuery(canArchiveRecord, collection, record.id);
  const isDefault = record.id === tripDefaults?.vehicleId || record.id === tripDefaults?.companyId;
  const { id, name } = record;

  function runCommand(command: () => void) {
    try {
      command();
    } catch (error) {
      showError(error);
    }
  }

  function makeDefault() {
    updatePreferences(logbook, collection === 'vehicles' ? { defaultVehicleId: id } : { defaultCompanyId: id });
    showToast({ message: t('records.actions.madeDefault', { name }) });
  }

  function restore() {
    restoreRecord(logbook, collection, id);
    showToast({ message: t('records.actions.restored', { name }) });
  }

  function archive() {
    archiveRecord(logbook, collection, id);
    const action = { label: t('common.actions.undo'), onPress: () => runCommand(restore) };
    showToast({ message: t('records.actions.archived', { name }), action });
    navigation.goBack();
  }

  return (
    <View className="mt-3">
      <ListGroup>
        {collection !== 'partners' && !record.archived && (
          <ListRow
            icon={isDefault ? 'star' : 'star-outline'}
            title={t(isDefault ? 'records.actions.isDefault' : 'records.actions.makeDefault')}
            accessory={null}
            onPress={isDefault ? undefined : () => runCommand(makeDefault)}
          />
        )}
        {record.archived ? (
          <ListRow
            icon="arrow-undo"
            title={t('records.actions.restore')}
            subtitle={t('records.actions.restoreHint')}
            accessory={null}
            onPress={() => runCommand(restore)}
          />
        ) : (
          <ListRow
            icon={canArchive ? 'archive' : 'lock-closed'}
            title={t(canArchive ? 'records.actions.archive' : 'records.actions.cannotArchive')}
            subtitle={t(canArchive ? 'records.actions.archiveHint' : 'common.errors.lastActiveRecord')}
            destructive={canArchive}
            accessory={null}
            onPress={canArchive ? () => runCommand(archive) : undefined}
          />
        )}
      </ListGroup>
    </View>
  );
}
