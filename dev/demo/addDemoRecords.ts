import { TZDate } from '@date-fns/tz';
import { addMinutes, getDate, getDay, startOfDay, subDays } from 'date-fns';
import { USUAL_ACCOUNTS } from '../../src/domain/datevAccounts';
import type { Chart } from '../../src/domain/records';
import type { TripEdit } from '../../src/domain/trip';
import { commitChange, type Logbook } from '../../src/logbook/logbook';
import { addOdometerReading, getVehicleOdometer } from '../../src/logbook/records/odometer';
import { findOrCreatePartner } from '../../src/logbook/records/partners';
import { savePlainRecord } from '../../src/logbook/records/records';
import { appendTripNote, editTrip, finaliseTrip, markTripReviewed } from '../../src/logbook/trips/tripCommands';
import { writeTrip } from '../../src/logbook/trips/tripStore';
import type { FakeClock } from '../fakes/fakeClock';
import { createDemoTrip, createDemoTripLeg } from './createDemoTrip';
import { CLIENTS, FAMILY, HOME, PRIVATE_DESTINATIONS, STUDIO, type DemoLocation } from './demoLocations';

const DEMO_DAY_COUNT = 380;
/** Trips of the last days are drafts; those of the days before are reviewed; older ones are finalised. */
const DRAFT_DAY_COUNT = 5;
const REVIEWED_DAY_COUNT = 8;

/** A drive from home to `destination` and back. Times are minutes after local midnight. */
interface RoundTrip {
  destination: DemoLocation;
  departureMinute: number;
  returnMinute: number;
  vehicleId: string;
  companyId: string;
  edit: TripEdit;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function addVehicle(logbook: Logbook, name: string, plate: string, odometerKm: number): string {
  const id = logbook.createId();
  savePlainRecord(logbook, 'vehicles', { id, name, plate, odometerKm, businessAssetSince: null, archived: false });
  addOdometerReading(logbook, id, odometerKm);
  return id;
}

function addCompany(logbook: Logbook, name: string, chart: Chart, clientNo: string, commuteKm: number | null): string {
  return savePlainRecord(logbook, 'companies', {
    id: logbook.createId(),
    name,
    chart,
    ...USUAL_ACCOUNTS[chart],
    consultantNo: '29098',
    clientNo,
    fiscalYearStart: '2026-01-01',
    postalAddress: HOME.address.replace(', ', '\n'),
    commuteDistanceKm: commuteKm,
    archived: false,
  }).id;
}

function addMasterRecords(logbook: Logbook) {
  const location = { radiusMeters: 150, deleted: false };
  savePlainRecord(logbook, 'savedLocations', {
    ...location,
    ...HOME,
    id: logbook.createId(),
    name: 'Zuhause',
    kind: 'home',
  });
  savePlainRecord(logbook, 'savedLocations', {
    ...location,
    ...STUDIO,
    id: logbook.createId(),
    name: 'Atelier',
    kind: 'office',
  });
  return {
    carId: addVehicle(logbook, 'VW Golf', 'WAF-LB 204', 36_240),
    vanId: addVehicle(logbook, 'Renault Kangoo', 'WAF-LB 77', 112_530),
    designCompanyId: addCompany(logbook, 'Brandt Design', 'SKR04', '55003', 14.9),
    photoCompanyId: addCompany(logbook, 'Brandt Fotografie', 'SKR03', '55004', null),
  };
}

type MasterRecords = ReturnType<typeof addMasterRecords>;

/** The week: clients on Monday, Wednesday and Friday, the studio on Tuesday and Thursday, private at the weekend. */
function planRoundTrip(logbook: Logbook, records: MasterRecords, day: Date, dayIndex: number): RoundTrip | undefined {
  const weekday = getDay(day);
  const isDayOff = dayIndex > REVIEWED_DAY_COUNT && dayIndex % 11 === 0;
  if (isDayOff) return undefined;
  const roundTrip = {
    vehicleId: records.carId,
    companyId: records.designCompanyId,
    departureMinute: 8 * 60 + ((dayIndex * 17) % 70),
    returnMinute: 14 * 60 + ((dayIndex * 41) % 200),
  };
  if (weekday === 0) {
    const vehicleId = dayIndex % 4 === 0 ? records.vanId : records.carId;
    return { ...roundTrip, vehicleId, destination: FAMILY, edit: { category: 'private' } };
  }
  if (weekday === 6) {
    return { ...roundTrip, destination: getCyclicItem(PRIVATE_DESTINATIONS, dayIndex), edit: { category: 'private' } };
  }
  if (weekday % 2 === 0) return { ...roundTrip, destination: STUDIO, edit: { category: 'commute' } };

  const client = getCyclicItem(CLIENTS, dayIndex);
  const isPhotoJob = client.partnerName === 'Nordlicht Studio';
  return {
    ...roundTrip,
    ...(isPhotoJob && { vehicleId: records.vanId, companyId: records.photoCompanyId }),
    destination: client,
    edit: {
      category: 'business',
      purpose: getCyclicItem(client.purposes, dayIndex),
      partnerId: findOrCreatePartner(logbook, client.partnerName).id,
    },
  };
}

function reviewTrip(logbook: Logbook, tripId: string, edit: TripEdit, dayIndex: number): void {
  editTrip(logbook, tripId, edit);
  markTripReviewed(logbook, tripId);
  if (dayIndex < REVIEWED_DAY_COUNT) return;
  if (edit.purpose && dayIndex % 19 === 0) editTrip(logbook, tripId, { purpose: `${edit.purpose} (Folgetermin)` });
  finaliseTrip(logbook, tripId);
  if (edit.purpose && dayIndex % 31 === 0) appendTripNote(logbook, tripId, 'Umleitung wegen Baustelle auf der B 51');
}

/** Fills `logbook` with a freelancer's year up to now, through the app's own commands. `clock` is the logbook's. */
export function addDemoRecords(logbook: Logbook, clock: FakeClock): void {
  const now = clock.getTime();
  const today = startOfDay(new TZDate(now, 'Europe/Berlin'));

  function addDay(records: MasterRecords, dayIndex: number): void {
    const day = subDays(today, dayIndex);
    if (getDate(day) === 1) {
      clock.setTime(day.getTime());
      addOdometerReading(logbook, records.carId, getVehicleOdometer(logbook, records.carId).currentKm);
    }
    const roundTrip = planRoundTrip(logbook, records, day, dayIndex);
    if (!roundTrip) return;
    const { destination, vehicleId, companyId } = roundTrip;
    const legs = [
      { leg: createDemoTripLeg(HOME, destination, dayIndex % 4), startMinute: roundTrip.departureMinute },
      { leg: createDemoTripLeg(destination, HOME, dayIndex % 3), startMinute: roundTrip.returnMinute },
    ];
    for (const { leg, startMinute } of legs) {
      const startAt = addMinutes(day, startMinute).getTime();
      const trip = createDemoTrip(leg, { id: logbook.createId(), vehicleId, companyId, startAt });
      if (trip.endAt > now) return;
      clock.setTime(trip.endAt + 20 * 60_000);
      writeTrip(logbook, trip, trip.endAt);
      if (dayIndex >= DRAFT_DAY_COUNT) reviewTrip(logbook, trip.id, roundTrip.edit, dayIndex);
    }
  }

  commitChange(logbook, () => {
    clock.setTime(subDays(today, DEMO_DAY_COUNT + 1).getTime());
    const records = addMasterRecords(logbook);
    for (let dayIndex = DEMO_DAY_COUNT; dayIndex >= 0; dayIndex -= 1) addDay(records, dayIndex);
  });
  clock.setTime(now);
}
