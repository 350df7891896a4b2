import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { OdometerReading } from '../../domain/records';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useLogbook } from '../../hooks/useRuntime';
import { deleteOdometerReading } from '../../logbook/records/odometer';
import { useLocalDateFormat } from './useLocalDateFormat';

export function ReadingList({ readings }: { readings: OdometerReading[] }) {
  const { t } = useTranslation();
  const { formatWholeKm } = useFormat();
  const formatLocalDate = useLocalDateFormat();
  const logbook = useLogbook();
  const showError = useErrorToast();
  const [readingToDelete, setReadingToDelete] = useState<OdometerReading>();

  function deleteReading(reading: OdometerReading): void {
    setReadingToDelete(undefined);
    try {
      deleteOdometerReading(logbook, reading);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <ListGroup>
        {readings.map((reading) => (
          <ListRow
            key={reading.id}
            icon="speedometer"
            title={formatWholeKm(reading.odometerKm)}
            subtitle={formatLocalDate(reading.readAt)}
            accessory={
              <IconButton
                small
                icon="trash-outline"
                label={t('odometer.deleteReading', { distance: formatWholeKm(reading.odometerKm) })}
                onPress={() => setReadingToDelete(reading)}
              />
            }
          />
        ))}
      </ListGroup>
      {readingToDelete && (
        <Dialog
          visible
          destructive
          icon="trash"
          title={t('odometer.deleteTitle')}
          message={t('odometer.deleteMessage', { distance: formatWholeKm(readingToDelete.odometerKm) })}
          confirm={{ label: t('common.actions.delete'), onPress: () => deleteReading(readingToDelete) }}
          onClose={() => setReadingToDelete(undefined)}
        />
      )}
    </>
  );
}
