import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { usePeriodLabel } from '../reports/usePeriodLabel';
import type { ListedFile } from './useExportRun';

interface FileListSheetProps {
  files: ListedFile[];
  onShare(file: ListedFile): void;
  onClose(): void;
}

/** Lists the files of a DATEV export that has several, because the share sheet takes one at a time. */
export function FileListSheet({ files, onShare, onClose }: FileListSheetProps) {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const nextFile = files.find(({ wasOpened }) => !wasOpened);
  const footer = nextFile ? (
    <Button
      icon="share-outline"
      label={t('exports.files.share', { fileNumber: files.indexOf(nextFile) + 1, fileCount: files.length })}
      onPress={() => onShare(nextFile)}
    />
  ) : (
    <Button label={t('common.actions.done')} onPress={onClose} />
  );

  return (
    <Sheet
      visible={files.length > 0}
      title={t('exports.files.title', { fileCount: files.length })}
      footer={footer}
      onClose={onClose}
    >
      <AppText color="muted" className="px-2">
        {t('exports.files.explanation')}
      </AppText>
      <ListGroup>
        {files.map((listedFile) => {
          const { file, range, bookedTripIds, wasOpened } = listedFile;
          const bookings = t('exports.bookingCount', { count: bookedTripIds.length });
          return (
            <ListRow
              key={file.name}
              title={getPeriodLabel(range)}
              subtitle={wasOpened ? `${bookings} · ${t('exports.files.opened')}` : bookings}
              accessory={
                <Icon name={wasOpened ? 'checkmark-circle' : 'share-outline'} color={wasOpened ? 'success' : 'text'} />
              }
              onPress={() => onShare(listedFile)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
