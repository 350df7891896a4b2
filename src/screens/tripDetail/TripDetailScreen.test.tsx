import { act, fireEvent, screen } from '@testing-library/react-native';
import { addCompany, addTrip, addVehicle, createTestDevice } from '../../../test/fixtures';
import { renderAppOffline } from '../../../test/renderApp';
import { enterText, openTrip, pressButton, typeText } from '../../../test/screenSteps';
import { listChangeLogEntries } from '../../logbook/trips/changeLog';
import { readDraft, writeDraft } from '../../logbook/trips/draftStore';
import { commitChange } from '../../logbook/logbook';
import { findOrCreatePartner, searchPartners } from '../../logbook/records/partners';
import { savePlainRecord } from '../../logbook/records/records';
import { adoptServerCopies } from '../../logbook/sync/tripCopies';
import { findTrip } from '../../logbook/trips/tripStore';

/** Opens a business trip to Kranich GmbH. `prepare` runs before the app starts. */
async function openBusinessTrip(fields = {}, prepare = (_logbook, _trip) => {}) {
  const device = await createTestDevice();
  const { logbook } = device;
  const partner = findOrCreatePartner(logbook, 'Kranich GmbH');
  savePlainRecord(logbook, 'partners', { ...partner, defaultPurpose: 'Jour fixe' });
  const trip = addTrip(logbook, { category: 'business', purpose: 'Workshop', partnerId: partner.id, ...fields });
  prepare(logbook, trip);
  await renderAppOffline(device);
  await openTrip();
  return {
    ...device,
    trip,
    getStoredTrip: () => findTrip(logbook, trip.id),
    pullCopy: (copy) => act(() => commitChange(logbook, () => adoptServerCopies(logbook, [copy]))),
  };
}

/** The app logs each failed write, which is expected here. */
function makeWritesFail(logbook) {
  jest.spyOn(console, 'warn').mockImplementation();
  logbook.database.executeScript('PRAGMA query_only = ON');
}

afterEach(() => jest.restoreAllMocks());

const FINALISED = { status: 'finalised', finalisedPartnerName: 'Kranich GmbH' };

describe('status', () => {
  test('acceptance check 3: a business trip without a purpose shows a message and stays a draft', async () => {
    const { getStoredTrip } = await openBusinessTrip({ purpose: '' });
    pressButton('Mark reviewed');

    expect(screen.getByText('A business trip needs a purpose.')).toBeOnTheScreen();
    expect(getStoredTrip().status).toBe('draft');
  });

  test('acceptance check 4: the change log shows the old and new purpose with a time', async () => {
    await openBusinessTrip({ status: 'reviewed' });
    enterText('Purpose', 'Kickoff');
    pressButton(/^Change log/);

    expect(await screen.findByText('Workshop → Kickoff')).toBeOnTheScreen();
    expect(screen.getByText('11 Jan 2027, 12:00 · Pixel 9')).toBeOnTheScreen();
  });

  test('acceptance check 5: a finalised trip is read-only and has no Delete button', async () => {
    await openBusinessTrip(FINALISED);

    for (const label of ['Purpose', 'Business partner', 'Odometer start', 'Odometer end', 'Notes']) {
      expect(screen.getByLabelText(label)).toHaveProp('readOnly', true);
    }
    expect(screen.getByRole('radio', { name: 'Private' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Vehicle/ })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('Mark reviewed commits the field that still has the focus', async () => {
    const { getStoredTrip } = await openBusinessTrip();
    typeText('Business partner', 'Nordlicht');
    pressButton('Mark reviewed');
    pressButton('Finalise');
    pressButton('Finalise trip');

    expect(getStoredTrip()).toMatchObject({ status: 'finalised', finalisedPartnerName: 'Nordlicht' });
  });

  test('the finalise confirmation mentions a missing address', async () => {
    await openBusinessTrip({ status: 'reviewed', endAddress: '', endLat: null, endLon: null });
    pressButton('Finalise');

    expect(screen.getByText(/An address is missing/)).toBeOnTheScreen();
  });

  test('accepting the suggestion fills the form and marks the trip reviewed', async () => {
    const unclassified = { category: 'unclassified', purpose: '', partnerId: null };
    const { getStoredTrip } = await openBusinessTrip(unclassified, (logbook) =>
      addTrip(logbook, { startAt: Date.parse('2027-01-08T08:00+01:00'), status: 'reviewed', category: 'commute' }),
    );
    pressButton(/^Accept/);

    expect(screen.getByRole('radio', { name: 'Commute' })).toBeChecked();
    expect(getStoredTrip().status).toBe('reviewed');
  });

  test('a reviewed trip goes back to draft', async () => {
    const { getStoredTrip } = await openBusinessTrip({ status: 'reviewed' });
    pressButton('Back to draft');

    expect(getStoredTrip().status).toBe('draft');
  });

  test('a draft is deleted only after a confirmation', async () => {
    const { getStoredTrip } = await openBusinessTrip();
    pressButton('Delete');
    expect(getStoredTrip()).toBeDefined();

    pressButton('Delete trip');
    expect(getStoredTrip()).toBeUndefined();
  });
});

describe('fields', () => {
  test('a suggested partner fills an empty purpose', async () => {
    await openBusinessTrip({ purpose: '', partnerId: null });
    typeText('Business partner', 'kra');
    pressButton('Kranich GmbH');

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Jour fixe');
  });

  test('"Add" creates the typed partner', async () => {
    const { logbook, getStoredTrip } = await openBusinessTrip();
    typeText('Business partner', 'Nordlicht');
    pressButton('Add “Nordlicht”');

    expect(searchPartners(logbook, 'Nordlicht')).toMatchObject([{ id: getStoredTrip().partnerId }]);
  });

  test('one tap accepts the proposed odometer values', async () => {
    const { getStoredTrip } = await openBusinessTrip();
    pressButton('Use 48,809 → 48,819');

    expect(getStoredTrip()).toMatchObject({ odoStart: 48_809, odoEnd: 48_819 });
  });

  test('deleting a digit of a grouped odometer value does not leave a decimal mark', async () => {
    const { getStoredTrip } = await openBusinessTrip({ odoStart: 48_000 });
    expect(screen.getByLabelText('Odometer start')).toHaveDisplayValue('48,000');
    enterText('Odometer start', '48,00');

    expect(getStoredTrip().odoStart).toBe(4800);
  });

  test('odometer km more than 20 % off the GPS km show a warning', async () => {
    await openBusinessTrip();
    enterText('Odometer start', '48.809');
    enterText('Odometer end', '48.822');

    expect(screen.getByText(/differ by more than 20/)).toBeOnTheScreen();
  });

  test('the pickers change vehicle and company', async () => {
    const { getStoredTrip, vehicle, company } = await openBusinessTrip({}, (logbook) => {
      addVehicle(logbook, { name: 'Fiat 500' });
      addCompany(logbook, { name: 'Brandt Foto' });
    });
    pressButton(/^Vehicle/);
    fireEvent.press(screen.getByRole('radio', { name: /^Fiat 500/ }));
    pressButton(/^Company/);
    fireEvent.press(screen.getByRole('radio', { name: 'Brandt Foto' }));

    expect(getStoredTrip().vehicleId).not.toBe(vehicle.id);
    expect(getStoredTrip().companyId).not.toBe(company.id);
  });

  test('closing the address sheet commits the address', async () => {
    const { getStoredTrip } = await openBusinessTrip();
    pressButton(/^Addresses/);
    typeText('End address', 'Markt 3, Warendorf');
    pressButton('Done');

    expect(getStoredTrip().endAddress).toBe('Markt 3, Warendorf');
    expect(screen.getByText('Markt 3, Warendorf')).toBeOnTheScreen();
  });

  test('the destination can be saved as a location', async () => {
    const { trip } = await openBusinessTrip();
    pressButton(/^Addresses/);
    pressButton('Save destination as location');

    expect(await screen.findByDisplayValue(trip.endAddress)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Save/ })).toBeOnTheScreen();
  });

  test('a note appended to a finalised trip is shown and empties its field', async () => {
    await openBusinessTrip(FINALISED);
    typeText('New note', 'Parking fee paid');
    pressButton('Add note');

    expect(screen.getByText('Parking fee paid')).toBeOnTheScreen();
    expect(screen.getByLabelText('New note')).toHaveDisplayValue('');
  });

  test('a trip into summer time shows a duration of 20 minutes', async () => {
    const device = await createTestDevice({ startTime: Date.parse('2027-03-28T12:00+02:00') });
    addTrip(device.logbook, { startAt: Date.parse('2027-03-28T01:50+01:00'), endUtcOffsetMinutes: 120 });
    await renderAppOffline(device);
    await openTrip('01:50');

    expect(screen.getByText('03:10')).toBeOnTheScreen();
    expect(screen.getByText('GPS · 20 min')).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  test.each([
    ['Purpose', {}],
    ['Business partner', {}],
    ['Odometer end', {}],
    ['New note', FINALISED],
  ])('in %s survives leaving the screen', async (label, fields) => {
    await openBusinessTrip(fields);
    typeText(label, 'Half typ');
    pressButton('Back');
    await openTrip();

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Half typ');
  });

  test('is autosaved on each change and committed when the app goes to the background', async () => {
    const { logbook, services, trip, getStoredTrip } = await openBusinessTrip();
    typeText('Purpose', 'Kickoff');
    expect(readDraft(logbook, trip.id)).toEqual({ purpose: 'Kickoff' });

    await act(async () => services.appState.setForeground(false));
    expect(getStoredTrip().purpose).toBe('Kickoff');
  });

  test('of a killed app is shown again', async () => {
    await openBusinessTrip({}, (logbook, trip) => writeDraft(logbook, trip.id, { purpose: 'Kick' }));

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Kick');
  });

  test('that would make a reviewed trip invalid stays in the form and prevents finalising', async () => {
    const { getStoredTrip } = await openBusinessTrip({ status: 'reviewed' });
    enterText('Purpose', '');
    pressButton('Finalise');

    expect(screen.getByText('A business trip needs a purpose.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Finalise trip' })).toBeNull();
    expect(getStoredTrip().purpose).toBe('Workshop');
  });

  test('stays in the form if saving fails, and is saved once it works again', async () => {
    const { logbook, getStoredTrip } = await openBusinessTrip();
    makeWritesFail(logbook);
    enterText('Purpose', 'Kickoff');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Kickoff');

    logbook.database.executeScript('PRAGMA query_only = OFF');
    pressButton('Mark reviewed');
    expect(getStoredTrip()).toMatchObject({ purpose: 'Kickoff', status: 'reviewed' });
  });

  test('that could not be autosaved is not left without a question', async () => {
    const { logbook } = await openBusinessTrip();
    makeWritesFail(logbook);
    typeText('Purpose', 'Kickoff');
    pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a pull while the form is open', () => {
  test('updates only the fields that are not being edited', async () => {
    const { trip, pullCopy } = await openBusinessTrip();
    typeText('Purpose', 'Kickoff');
    pullCopy({ ...trip, purpose: 'Review', notes: 'From the tablet' });

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Kickoff');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From the tablet');
  });

  test('that finalises the trip moves the typed text to the change log, once', async () => {
    const { logbook, trip, pullCopy } = await openBusinessTrip();
    typeText('Purpose', 'Kickoff');
    pullCopy({ ...trip, ...FINALISED });

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Workshop');
    expect(listChangeLogEntries(logbook, trip)).toMatchObject([{ newValue: 'Kickoff', applied: false }]);
  });

  test('that deletes the trip says so and still shows the typed text', async () => {
    const { trip, pullCopy } = await openBusinessTrip();
    typeText('Purpose', 'Kickoff');
    pullCopy({ id: trip.id, origin: trip.origin, revision: 2 });

    expect(screen.getByText('This trip is gone')).toBeOnTheScreen();
    expect(screen.getByText('Kickoff')).toBeOnTheScreen();
  });
});
