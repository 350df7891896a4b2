import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addTrip, createTestDevice } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { addClientVisit } from '../../../test/reviewFixtures';
import { buildRoute, CLIENT, HOME, SUPERMARKET } from '../../../test/routeFixtures';
import { pressButton } from '../../../test/screenSteps';
import type { Trip } from '../../domain/trip';
import { readDraft, writeDraft } from '../../logbook/trips/draftStore';
import { getTrip } from '../../logbook/trips/tripStore';

const TO_CLIENT = buildRoute(HOME, CLIENT, '01-08T09:00');
const FROM_CLIENT = buildRoute(CLIENT, HOME, '01-08T12:00');
const TO_SUPERMARKET = buildRoute(HOME, SUPERMARKET, '01-10T09:00');

/** Renders Trips with an earlier visit to the client and one trip for each of `tripFields`. */
async function renderTrips(...tripFields: Partial<Trip>[]) {
  const device = await createTestDevice();
  const { logbook } = device;
  addClientVisit(logbook);
  const trips = tripFields.map((fields) => addTrip(logbook, fields));
  await renderApp(device);
  return { ...device, getTrips: () => trips.map(({ id }) => getTrip(logbook, id)) };
}

function selectAllTrips() {
  pressButton('More actions');
  pressButton('Select trips');
  pressButton('Select all');
}

describe('suggestions', () => {
  test('one tap accepts a suggestion and marks the trip reviewed', async () => {
    const { getTrips } = await renderTrips(TO_CLIENT);

    pressButton('Accept suggestion: Business · Kickoff workshop · Kranich GmbH');

    expect(getTrips()).toMatchObject([{ status: 'reviewed', category: 'business', purpose: 'Kickoff workshop' }]);
  });

  test('undo restores the draft', async () => {
    const { getTrips } = await renderTrips(TO_CLIENT);

    pressButton(/^Accept suggestion/);
    pressButton('Undo');

    expect(getTrips()).toMatchObject([{ status: 'draft', category: 'unclassified', purpose: '' }]);
  });

  test('a suggestion can be replaced by another category', async () => {
    const { getTrips } = await renderTrips(TO_CLIENT);

    pressButton(/^Change suggestion/);
    pressButton('Mark as private');

    expect(getTrips()).toMatchObject([{ status: 'reviewed', category: 'private', purpose: '' }]);
  });

  test('"Accept all" leaves out a trip that the user has unticked', async () => {
    const { getTrips } = await renderTrips(TO_CLIENT, FROM_CLIENT);

    pressButton('Accept all suggestions…');
    fireEvent.press(screen.getByRole('checkbox', { name: /12:00/ }));
    pressButton('Accept 1');

    expect(getTrips()).toMatchObject([{ status: 'reviewed' }, { status: 'draft' }]);
  });
});

describe('business sheet', () => {
  async function openSheet() {
    const device = await renderTrips(TO_SUPERMARKET);
    pressButton('Mark as business');
    fireEvent.changeText(screen.getByLabelText('Purpose'), 'Buying paper');
    return device;
  }

  test('a trip without a partner stays a draft', async () => {
    const { getTrips } = await openSheet();

    pressButton('Mark reviewed');

    expect(await screen.findByText('A business trip needs a business partner.')).toBeOnTheScreen();
    expect(getTrips()).toMatchObject([{ status: 'draft' }]);
  });

  test('purpose and a new partner mark the trip reviewed', async () => {
    await openSheet();

    fireEvent.changeText(screen.getByLabelText('Business partner'), 'Papier Meyer');
    pressButton('Mark reviewed');

    expect(await screen.findByRole('button', { name: /Buying paper · Papier Meyer, Reviewed/ })).toBeOnTheScreen();
  });

  test('typed text is stored at once, in case the process ends', async () => {
    const { logbook, getTrips } = await openSheet();

    expect(readDraft(logbook, getTrips()[0].id)).toMatchObject({ purpose: 'Buying paper' });
  });

  test('closing keeps the text typed for one trip', async () => {
    const { getTrips } = await openSheet();

    pressButton('Close');

    expect(getTrips()).toMatchObject([{ status: 'draft', category: 'business', purpose: 'Buying paper' }]);
  });

  test('closing asks before text typed for several trips is discarded', async () => {
    await renderTrips(TO_CLIENT, TO_SUPERMARKET);
    selectAllTrips();
    pressButton('Mark as business');
    fireEvent.changeText(screen.getByLabelText('Purpose'), 'Buying paper');

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Buying paper');
  });

  test('a failed save shows a toast and keeps the typed text', async () => {
    const { logbook } = await openSheet();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    logbook.database.executeScript(
      "CREATE TRIGGER fail_update BEFORE UPDATE ON trips BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    pressButton('Kranich GmbH');
    pressButton('Mark reviewed');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Buying paper');
    warn.mockRestore();
  });
});

describe('selection', () => {
  test('a long press starts a selection, which one button classifies', async () => {
    const { getTrips } = await renderTrips(TO_CLIENT, FROM_CLIENT, TO_SUPERMARKET);

    fireEvent(screen.getByRole('button', { name: /to Orkotten/ }), 'longPress');
    fireEvent.press(screen.getByRole('checkbox', { name: /^12:00/ }));
    pressButton('Mark as commute');

    expect(getTrips().map(({ category }) => category)).toEqual(['unclassified', 'commute', 'commute']);
  });

  test('a trip with uncommitted text is skipped, with the reason', async () => {
    const { logbook, getTrips } = await renderTrips(TO_SUPERMARKET);
    getTrips().forEach(({ id }) => writeDraft(logbook, id, { partnerName: 'Pap' }));

    selectAllTrips();
    pressButton('Mark as private');

    expect(screen.getByText('Has unsaved entries – open it first')).toBeOnTheScreen();
    expect(screen.getByText(/^Sun, 10 Jan, 09:00 · Orkotten/)).toBeOnTheScreen();
  });

  test('finalising mentions a missing address, and skips a draft', async () => {
    const withoutAddress = { ...TO_CLIENT, endAddress: '', endLat: null, endLon: null };
    const { getTrips } = await renderTrips(
      { ...withoutAddress, category: 'private', status: 'reviewed' },
      TO_SUPERMARKET,
    );

    selectAllTrips();
    pressButton('Finalise');
    expect(screen.getByText('1 trip has a missing address.')).toBeOnTheScreen();
    pressButton('Finalise 1 trip');

    expect(screen.getByText('Not reviewed yet')).toBeOnTheScreen();
    expect(getTrips()).toMatchObject([{ status: 'finalised' }, { status: 'draft' }]);
  });

  test('a change of filter ends the selection', async () => {
    await renderTrips(TO_CLIENT);
    selectAllTrips();

    pressButton(/^Status:/);
    fireEvent.press(screen.getByRole('radio', { name: 'Finalised' }));

    expect(screen.queryByText('1 selected')).toBeNull();
  });
});

describe('queue', () => {
  async function openQueue() {
    const device = await renderTrips(TO_SUPERMARKET, TO_CLIENT);
    pressButton('Review');
    await waitFor(() => expect(screen.getByText('Trip 1 of 2')).toBeOnTheScreen());
    return device;
  }

  test('the oldest draft comes first', async () => {
    const { getTrips } = await openQueue();

    pressButton('Mark as commute');

    expect(getTrips()).toMatchObject([{ status: 'draft' }, { status: 'reviewed' }]);
    expect(screen.getByText('Trip 2 of 2')).toBeOnTheScreen();
  });

  test('the second tap of a double tap does not classify the next draft', async () => {
    const { getTrips } = await openQueue();

    pressButton('Mark as private');
    pressButton('Mark as private');

    expect(getTrips()).toMatchObject([{ status: 'draft' }, { status: 'reviewed' }]);
  });

  test('no purpose is asked for a draft that would be skipped for its uncommitted text', async () => {
    const { logbook, getTrips } = await openQueue();
    act(() => getTrips().forEach(({ id }) => writeDraft(logbook, id, { partnerName: 'Pap' })));

    pressButton('Mark as business');

    expect(screen.getByText('Has unsaved entries – open it first')).toBeOnTheScreen();
  });

  test('a skipped draft is offered again at the end', async () => {
    await openQueue();

    pressButton('Skip');
    pressButton('Mark as private');
    pressButton('Review skipped trips');

    expect(screen.getByRole('button', { name: /^Accept suggestion/ })).toBeOnTheScreen();
  });
});
