import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/SelectField';
import type { Company, Vehicle } from '../../domain/records';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import type { Logbook } from '../../logbook/logbook';
import { listPlainRecords } from '../../logbook/records/records';

type Collection = 'vehicles' | 'companies';

interface RecordSelectFieldProps {
  collection: Collection;
  value: string;
  onChange(id: string): void;
  readOnly?: boolean;
  /** Replaces the vehicle's current plate. */
  finalisedPlate?: string;
}

/** An archived record stays selectable only while it is the selected one. */
function listSelectableRecords(logbook: Logbook, collection: Collection, selectedId: string): (Vehicle | Company)[] {
  return listPlainRecords(logbook, collection).filter(({ id, archived }) => !archived || id === selectedId);
}

/** Chooses the vehicle or the company of a trip. */
export function RecordSelectField({ collection, finalisedPlate, ...fieldProps }: RecordSelectFieldProps) {
  const { t } = useTranslation();
  const records = useLogbookQuery(listSelectableRecords, collection, fieldProps.value);
  const options = records.map((record) => ({
    value: record.id,
    label: 'plate' in record ? [record.name, finalisedPlate || record.plate].filter(Boolean).join(' · ') : record.name,
  }));
  const label = t(collection === 'vehicles' ? 'common.tripField.vehicleId' : 'common.tripField.companyId');
  return <SelectField label={label} options={options} {...fieldProps} />;
}
