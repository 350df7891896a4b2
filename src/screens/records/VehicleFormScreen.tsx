import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { parseNumberInput } from '../../domain/numberInput';
import type { Vehicle } from '../../domain/records';
import { ODOMETER_RULE } from '../../domain/tripForm';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook } from '../../hooks/useRuntime';
import { createVehicle, updateVehicle } from '../../logbook/records/recordCommands';
import { findPlainRecord } from '../../logbook/records/records';
import { createVehicleSchema } from '../../logbook/records/recordSchemas';
import type { StackScreenProps } from '../../navigation/routes';
import { RecordActions } from './RecordActions';
import { RecordField } from './RecordField';
import { RecordFormScreen } from './RecordFormScreen';
import { useRecordForm } from './useRecordForm';

function getOdometerHintKey(vehicle: Vehicle | undefined, odometerText: string) {
  if (!vehicle) return 'odometerHint';
  const result = parseNumberInput(odometerText, ODOMETER_RULE);
  const isLower = result.error === undefined && result.value !== null && result.value < vehicle.odometerKm;
  return isLower ? 'odometerLowerHint' : 'odometerEditHint';
}

export function VehicleFormScreen({ route }: StackScreenProps<'VehicleForm'>) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { formatInteger } = useFormat();
  const vehicle = useLogbookQuery(findPlainRecord<'vehicles'>, 'vehicles', route.params.vehicleId ?? '');
  const { form, inputs, guard } = useRecordForm({
    schema: createVehicleSchema(t),
    initialValues: {
      name: vehicle?.name ?? '',
      plate: vehicle?.plate ?? '',
      odometerKm: vehicle ? formatInteger(vehicle.odometerKm) : '',
      businessAssetSince: vehicle?.businessAssetSince ?? null,
    },
    saveFields: (fields, changedFields) =>
      vehicle ? updateVehicle(logbook, vehicle.id, changedFields) : createVehicle(logbook, fields),
  });

  return (
    <RecordFormScreen
      title={t(vehicle ? 'records.vehicles.editTitle' : 'records.vehicles.newTitle')}
      guard={guard}
      onSave={form.handleSubmit}
    >
      <form.Field name="name">{(field) => <RecordField type="vehicleName" field={field} inputs={inputs} />}</form.Field>
      <form.Field name="plate">{(field) => <RecordField type="plate" field={field} inputs={inputs} />}</form.Field>
      <form.Field name="odometerKm">
        {(field) => (
          <RecordField
            type="odometerKm"
            field={field}
            inputs={inputs}
            hint={t(`records.vehicles.${getOdometerHintKey(vehicle, field.state.value)}`)}
          />
        )}
      </form.Field>
      <form.Field name="businessAssetSince">
        {({ state, handleChange }) => (
          <DateField
            label={t('records.vehicles.businessAssetSince')}
            placeholder={t('records.vehicles.privatelyOwned')}
            hint={t(state.value ? 'records.vehicles.businessAssetEffect' : 'records.vehicles.businessAssetHint')}
            value={state.value}
            onChange={handleChange}
            onClear={() => handleChange(null)}
          />
        )}
      </form.Field>
      {vehicle && <RecordActions collection="vehicles" record={vehicle} />}
    </RecordFormScreen>
  );
}
