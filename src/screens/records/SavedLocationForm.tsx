import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FieldFrame } from '../../components/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { LOCATION_ICONS } from '../../constants/icons';
import type { SavedLocation } from '../../domain/records';
import { formatPosition } from '../../domain/tripEnds';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook } from '../../hooks/useRuntime';
import { createSavedLocationSchema, LOCATION_KINDS } from '../../logbook/records/recordSchemas';
import {
  createSavedLocation,
  DEFAULT_RADIUS_METERS,
  deleteSavedLocation,
  updateSavedLocation,
  type LocationCandidate,
} from '../../logbook/records/savedLocations';
import { RecordField } from './RecordField';
import { RecordFormScreen } from './RecordFormScreen';
import { useRecordForm } from './useRecordForm';

const RADIUS_OPTIONS = [75, DEFAULT_RADIUS_METERS, 300, 500].map((value) => ({ value, label: `${value} m` }));

/** Edits `source` if it is a saved location, and otherwise creates one at its position. */
export function SavedLocationForm({ source }: { source: SavedLocation | LocationCandidate }) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const showError = useErrorToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const location = 'id' in source ? source : undefined;
  const { form, inputs, guard } = useRecordForm({
    schema: createSavedLocationSchema(t),
    initialValues: {
      name: location?.name ?? '',
      kind: location?.kind ?? 'client',
      address: source.address,
      radiusMeters: location?.radiusMeters ?? DEFAULT_RADIUS_METERS,
    },
    saveFields: (fields, changedFields) =>
      location ? updateSavedLocation(logbook, location, changedFields) : createSavedLocation(logbook, source, fields),
  });
  const kindOptions = LOCATION_KINDS.map((value) => ({
    value,
    label: t(`records.locations.kinds.${value}`),
    icon: LOCATION_ICONS[value],
  }));

  function deleteLocation(locationId: string) {
    setIsConfirmingDeletion(false);
    try {
      deleteSavedLocation(logbook, locationId);
      guard.leaveScreen();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <RecordFormScreen
      title={t(location ? 'records.locations.editTitle' : 'records.locations.newTitle')}
      guard={guard}
      onSave={form.handleSubmit}
    >
      <form.Field name="name">
        {(field) => <RecordField type="locationName" field={field} inputs={inputs} />}
      </form.Field>
      <form.Field name="kind">
        {({ state, handleChange }) => (
          <SelectField
            label={t('records.locations.kind')}
            options={kindOptions}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="address">
        {(field) => (
          <RecordField
            type="address"
            field={field}
            inputs={inputs}
            hint={t('records.locations.addressHint', { position: formatPosition(source) })}
          />
        )}
      </form.Field>
      <form.Field name="radiusMeters">
        {({ state, handleChange }) => (
          <FieldFrame label={t('records.locations.radius')} hint={t('records.locations.radiusHint')}>
            <SegmentedControl
              label={t('records.locations.radius')}
              options={RADIUS_OPTIONS}
              value={state.value}
              onChange={handleChange}
            />
          </FieldFrame>
        )}
      </form.Field>
      {location && (
        <>
          <Button
            variant="danger"
            icon="trash"
            label={t('records.locations.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
            className="mt-3"
          />
          <Dialog
            visible={isConfirmingDeletion}
            destructive
            icon="trash"
            title={t('records.locations.deleteTitle')}
            message={t('records.locations.deleteMessage')}
            confirm={{ label: t('common.actions.delete'), onPress: () => deleteLocation(location.id) }}
            onClose={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
