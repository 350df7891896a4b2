import range from 'lodash/range';
import { addFinalisedTrip, exportText, getPageTexts } from '../../../test/exportFixtures';
import { addCompany, addVehicle, createTestDevice } from '../../../test/fixtures';
import { appendChangeLogEntry } from '../../logbook/trips/changeLog';
import { addOdometerReading } from '../../logbook/records/odometer';
import { savePlainRecord } from '../../logbook/records/records';
import { appendTripNote, editTrip, finaliseTrip } from '../../logbook/trips/tripCommands';

let device;
let logbook;

beforeEach(async () => {
  device = await createTestDevice();
  logbook = device.logbook;
});

function addTripOnDay(day, fields = {}) {
  return addFinalisedTrip(logbook, { startTime: `2027-01-0${day}T09:00+01:00`, ...fields });
}

async function exportPages(overrides = {}) {
  return getPageTexts(await exportText(device, { format: 'logbook', language: 'en', ...overrides }));
}

test('starts each vehicle on a new page after the cover', async () => {
  addTripOnDay(4);
  addTripOnDay(5, { vehicleId: addVehicle(logbook, { name: 'Kangoo', plate: 'WAF-LB 77' }).id });

  expect(await exportPages()).toEqual([
    expect.stringMatching(/^ Mileage logbook/),
    expect.stringMatching(/^ VW Golf · MS-LB 204/),
    expect.stringMatching(/^ Kangoo · WAF-LB 77/),
  ]);
});

test('repeats vehicle, column headings and page number on every page of trips', async () => {
  range(45).forEach(() => addTripOnDay(4));

  const [, ...tripPages] = await exportPages();

  expect(tripPages).toEqual([2, 3, 4].map((page) => expect.stringMatching(`VW Golf.* No. Date .* Page ${page} of 4`)));
});

test('continues the odometer from an entered value, and marks computed values', async () => {
  addTripOnDay(4, { odoStart: 1000, odoEnd: 1010 });
  addTripOnDay(5, { gpsKm: 5.2 });

  const [, page] = await exportPages();

  expect(page).toMatch(/1 04\/01\/2027 09:00–09:20 1,000 1,010 10\.0 .* 2 05\/01\/2027 \S+ 1,010\* 1,015\* 5\.2 /);
});

test('shows a gap between two trips', async () => {
  addTripOnDay(4, { odoStart: 1000, odoEnd: 1010 });
  addTripOnDay(5, { odoStart: 1050, odoEnd: 1060 });

  const [, page] = await exportPages();

  expect(page).toMatch(/1,010 1,050 \+40 Gap: the odometer shows 40 km more than the recorded trips 2 05/);
});

test('shows a difference that an odometer reading revealed', async () => {
  addTripOnDay(4, { odoStart: 1000, odoEnd: 1010 });
  addOdometerReading(logbook, device.vehicle.id, 1007);

  const [, page] = await exportPages();

  expect(page).toContain('11/01/2027 1,010 1,007 -3 Difference');
});

test('replaces consecutive omitted trips with one row that keeps numbers and odometer continuous', async () => {
  addTripOnDay(4, { odoStart: 1000, odoEnd: 1010 });
  addTripOnDay(5, { status: 'reviewed' });
  addTripOnDay(6, { companyId: addCompany(logbook).id, purpose: 'Other client' });
  addTripOnDay(7);

  const [, page] = await exportPages();

  expect(page).toContain('1,010* 1,030* 20.0 1 trip omitted: not finalised · 1 trip omitted: other company 4 07/01');
  expect(page).not.toContain('Other client');
});

test('relates each category’s share to all km, including omitted ones', async () => {
  addTripOnDay(4);
  addTripOnDay(5, { category: 'private', gpsKm: 20 });
  addTripOnDay(6, { status: 'reviewed' });

  const [, page] = await exportPages();

  expect(page).toMatch(
    /Business 1 10\.0 25\.0 % €0\.30 €3\.00 .* Private 1 20\.0 50\.0 % .* Total 3 40\.0 100\.0 % €3\.00/,
  );
});

test('gives the business share as a minimum while trips are omitted', async () => {
  addTripOnDay(4, { odoStart: 1000, odoEnd: 1010 });
  addTripOnDay(5, { status: 'reviewed' });

  const [cover] = await exportPages();

  expect(cover).toContain('VW Golf · MS-LB 204 1,000 1,020* 20.0 – at least 50.0 %');
});

test('keeps the odometer ascending for trips that start at the same time', async () => {
  addTripOnDay(4, { id: 'ffffffff-0000-4000-8000-000000000000', odoStart: 1000, odoEnd: 1010 });
  addTripOnDay(4);

  expect((await exportPages())[1]).toMatch(/1,000 1,010 .* 1,010\* 1,020\*/);
});

test('gives a vehicle one table of totals per year', async () => {
  addFinalisedTrip(logbook, { startTime: '2026-12-30T09:00+01:00' });
  addTripOnDay(4);

  const [, page] = await exportPages({ range: { from: '2026-12-01', to: '2027-01-31' } });

  expect(page).toMatch(/Vehicle totals 2026 .* Vehicle totals 2027/);
});

test('shows the statutory allowance beside the calculated commute amount', async () => {
  savePlainRecord(logbook, 'companies', { ...device.company, commuteDistanceKm: 18.6 });
  range(2).forEach(() => addTripOnDay(4, { category: 'commute', gpsKm: 18.6 }));

  const [cover] = await exportPages();

  expect(cover).toContain('Brandt Design 18.6 km 1 €11.16 €6.84');
});

test('does not print the end of the recording as a change', async () => {
  const { id } = addTripOnDay(4);
  appendChangeLogEntry(logbook, { tripId: id, field: 'status', oldValue: 'recording', newValue: 'draft' });

  const [, tripPage] = await exportPages();

  expect(tripPage).not.toContain('Recording');
});

test('prints later changes with their trip', async () => {
  const trip = addTripOnDay(4, { status: 'reviewed' });
  editTrip(logbook, trip.id, { purpose: 'Workshop' });
  finaliseTrip(logbook, trip.id);
  appendTripNote(logbook, trip.id, 'Detour');

  const [, page] = await exportPages();

  expect(page).toMatch(
    /Finalised 11\/01\/2027 €3\.00 11\/01\/2027 12:00 · Pixel 9 Purpose: Beratung → Workshop .* Detour/,
  );
});

test('prints the changes of the trip that a trip was split from', async () => {
  const sourceTripId = logbook.createId();
  appendChangeLogEntry(logbook, { tripId: sourceTripId, field: 'purpose', oldValue: 'Old', newValue: 'New' });
  addTripOnDay(4, { sourceTripIds: [sourceTripId] });

  expect((await exportPages())[1]).toContain('Purpose: Old → New');
});

test('marks a change that lost a conflict', async () => {
  const tripId = addTripOnDay(4).id;
  appendChangeLogEntry(logbook, { tripId, field: 'purpose', oldValue: 'Old', newValue: 'New', applied: false });

  expect((await exportPages())[1]).toContain('Purpose: Old → New Not applied');
});

test('continues a note that is longer than a page, and names its trip', async () => {
  const lines = range(90).map((index) => `line${index}`);
  addTripOnDay(4, { notes: lines.join('\n') });

  const pages = await exportPages();

  expect(pages.join('').match(/line\d+/g)).toEqual(lines);
  expect(pages[2]).toContain('Trip 1, continued');
});

describe('a private trip with a changed address and notes', () => {
  beforeEach(() => {
    const trip = addTripOnDay(4, { category: 'private', status: 'reviewed', endAddress: 'secret1', notes: 'secret2' });
    editTrip(logbook, trip.id, { endAddress: 'secret3', purpose: 'secret4' });
    finaliseTrip(logbook, trip.id);
    appendTripNote(logbook, trip.id, 'secret5');
  });

  test('reveals none of them by default', async () => {
    expect(await exportText(device, { format: 'logbook' })).not.toContain('secret');
  });

  test('shows all of them on request', async () => {
    const html = await exportText(device, { format: 'logbook', showsPrivateDetails: true });

    expect(new Set(html.match(/secret\d/g)).size).toBe(5);
  });
});

test.each(['logbook', 'receipt'])('prints HTML in user text as text in the %s', async (format) => {
  const text = '<img src="x">';
  savePlainRecord(logbook, 'companies', { ...device.company, name: text, postalAddress: text });
  savePlainRecord(logbook, 'vehicles', { ...device.vehicle, name: text, plate: text });
  appendTripNote(
    logbook,
    addTripOnDay(4, { purpose: text, partnerName: text, endAddress: text, notes: text }).id,
    text,
  );

  const html = await exportText(device, { format });

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=&quot;x&quot;&gt;');
});
