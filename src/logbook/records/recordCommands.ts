import type { PlainRecords } from '../../db/tables';
import { USUAL_ACCOUNTS } from '../../domain/datevAccounts';
import type { BusinessPartner, Chart, Company, Vehicle } from '../../domain/records';
import { LogbookError } from '../errors';
import { commitChange, getToday, type Logbook } from '../logbook';
import { addOdometerReading } from './odometer';
import { findPlainRecord, listPlainRecords, savePlainRecord } from './records';
import type { CompanyFields, PartnerFields, SetupFields, VehicleFields } from './recordSchemas';

/** Trips refer to these records, so they are archived and never deleted. */
export type ArchivableCollection = 'vehicles' | 'companies' | 'partners';

/** Applies `changes` to the stored record, so that fields that another device changed meanwhile are kept. */
export function updateRecord<Collection extends ArchivableCollection>(
  logbook: Logbook,
  collection: Collection,
  id: string,
  changes: Partial<PlainRecords[Collection]>,
): void {
  const record = findPlainRecord(logbook, collection, id);
  if (!record) throw new Error(`Collection ${collection} has no record ${id}`);
  if (Object.keys(changes).length > 0) savePlainRecord(logbook, collection, { ...record, ...changes, id });
}

export function createVehicle(logbook: Logbook, fields: VehicleFields): Vehicle {
  return commitChange(logbook, () => {
    const vehicle = savePlainRecord(logbook, 'vehicles', { ...fields, id: logbook.createId(), archived: false });
    addOdometerReading(logbook, vehicle.id, fields.odometerKm);
    return vehicle;
  });
}

/** A changed `odometerKm` is stored as a reading at the current time. */
export function updateVehicle(logbook: Logbook, vehicleId: string, changes: Partial<VehicleFields>): void {
  const { odometerKm, ...otherChanges } = changes;
  commitChange(logbook, () => {
    updateRecord(logbook, 'vehicles', vehicleId, otherChanges);
    if (odometerKm !== undefined) addOdometerReading(logbook, vehicleId, odometerKm);
  });
}

/** Returns the fields of a company before the user has entered anything but `chart`. */
export function getNewCompanyFields(logbook: Logbook, chart: Chart): CompanyFields {
  return {
    name: '',
    postalAddress: '',
    commuteDistanceKm: null,
    chart,
    ...USUAL_ACCOUNTS[chart],
    consultantNo: '',
    clientNo: '',
    fiscalYearStart: `${getToday(logbook).slice(0, 4)}-01-01`,
  };
}

export function createCompany(logbook: Logbook, fields: CompanyFields): Company {
  return savePlainRecord(logbook, 'companies', { ...fields, id: logbook.createId(), archived: false });
}

export function createPartner(logbook: Logbook, fields: PartnerFields): BusinessPartner {
  return savePlainRecord(logbook, 'partners', { ...fields, id: logbook.createId(), archived: false });
}

/** Creates the first vehicle and the first company in one transaction. */
export function completeSetup(logbook: Logbook, { companyName, chart, ...vehicleFields }: SetupFields): void {
  commitChange(logbook, () => {
    createVehicle(logbook, { ...vehicleFields, businessAssetSince: null });
    createCompany(logbook, { ...getNewCompanyFields(logbook, chart), name: companyName });
  });
}

/** Each new trip needs a vehicle and a company, so the last active one of either cannot be archived. */
export function canArchiveRecord(logbook: Logbook, collection: ArchivableCollection, id: string): boolean {
  if (collection === 'partners') return true;
  return listPlainRecords(logbook, collection).some((record) => !record.archived && record.id !== id);
}

export function archiveRecord(logbook: Logbook, collection: ArchivableCollection, id: string): void {
  if (!canArchiveRecord(logbook, collection, id)) {
    throw new LogbookError('lastActiveRecord', `Record ${id} is the last active one of ${collection}`);
  }
  updateRecord(logbook, collection, id, { archived: true });
}

export function restoreRecord(logbook: Logbook, collection: ArchivableCollection, id: string): void {
  updateRecord(logbook, collection, id, { archived: false });
}
