import { act, screen } from '@testing-library/react-native';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { emitAppState } from '../support/emitAppState.js';
import { COUPLE_ID, createAnniversary } from '../support/recordFactories.js';
import {
  advanceTime,
  enterText,
  pickDate,
  pressControl,
  renderApp,
  TODAY,
} from '../support/renderApp.js';
import { receivePartnerWrite } from '../support/screenActions.js';
import { USER } from '../support/seedFakeCouple.js';

const TRIP = createAnniversary({ title: 'First trip', date: '2025-01-27' });
const TRIP_PATH = buildRecordPath(COUPLE_ID, 'anniversaries', TRIP.id);

async function openTogether(options) {
  const app = await renderApp(options);
  await pressControl('Together', 'tab');
  return app;
}

async function openNewForm() {
  const app = await openTogether();
  await pressControl('Add an anniversary');
  return app;
}

async function openTripForm() {
  const app = await openTogether({ records: { anniversaries: [TRIP] } });
  await pressControl(/First trip/);
  return app;
}

describe('day count', () => {
  test('a future start date shows D-n', async () => {
    await openTogether({ couple: { startDate: '2026-01-18' } });

    expect(screen.getByText('D-3')).toBeOnTheScreen();
  });

  test('advances at midnight', async () => {
    await openTogether({ couple: { startDate: TODAY }, now: new Date(`${TODAY}T23:59:55`) });
    expect(screen.getByText('Day 1')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByText('Day 2')).toBeOnTheScreen();
  });

  test('refreshes on return to the foreground', async () => {
    await openTogether({ couple: { startDate: TODAY } });
    jest.setSystemTime(new Date('2026-01-20T08:00'));

    await act(async () => emitAppState('active'));

    expect(screen.getByText('Day 6')).toBeOnTheScreen();
  });

  test('a solo user sees only their own name', async () => {
    await openTogether({ members: [USER] });

    expect(screen.getByText('Jiwoo, since May 8, 2025')).toBeOnTheScreen();
  });

  test('day 100 is celebrated', async () => {
    await openTogether({ couple: { startDate: '2025-10-08' } });

    expect(screen.getByRole('heading', { name: '100 days together!' })).toBeOnTheScreen();
  });
});

describe('anniversaries', () => {
  test('a suggested title and a date add a row with its countdown', async () => {
    await openNewForm();

    await pressControl('Minjun’s birthday');
    await pickDate('Date', '1998-01-27');
    await pressControl('Save anniversary');

    expect(screen.getByRole('button', { name: /Minjun’s birthday/ })).toHaveTextContent(/D-12/);
  });

  test('an empty form shows an error at each required field', async () => {
    await openNewForm();

    await pressControl('Save anniversary');

    expect(screen.getByText('Give it a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  });

  test('a failed save keeps the form open and shows an error', async () => {
    const { adapters } = await openTripForm();
    jest.spyOn(adapters.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await enterText('Title', 'Jeju trip');
    await pressControl('Save anniversary');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save anniversary' })).toBeEnabled();
  });

  test('an edit keeps a field that the partner changed meanwhile', async () => {
    const { server } = await openTripForm();
    await receivePartnerWrite(server, 'anniversaries', { ...TRIP, date: '2025-02-02' });

    await enterText('Title', ' Jeju trip ');
    await pressControl('Save anniversary');

    expect(server.getDocument(TRIP_PATH)).toMatchObject({ title: 'Jeju trip', date: '2025-02-02' });
  });

  test('saving without a change writes nothing', async () => {
    const { server } = await openTripForm();

    await pressControl('Save anniversary');

    expect(server.getDocument(TRIP_PATH)).toEqual(TRIP);
  });

  test('the form says so when the partner deletes its anniversary', async () => {
    const { server } = await openTripForm();

    await receivePartnerWrite(server, 'anniversaries', { ...TRIP, deleted: true });

    expect(screen.getByText(/deleted while you were editing/)).toBeOnTheScreen();
  });

  test('a confirmed delete soft-deletes the record', async () => {
    const { server } = await openTripForm();

    await pressControl('Delete anniversary');
    await pressControl('Delete');

    expect(server.getDocument(TRIP_PATH).deleted).toBe(true);
  });

  test('a past one-time anniversary opens from the Past list', async () => {
    await openTogether({ records: { anniversaries: [{ ...TRIP, repeatsYearly: false }] } });

    await pressControl('All anniversaries');
    await pressControl('Past', 'tab');
    await pressControl(/First trip/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('First trip');
  });
});
