import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { buildCouplePath, buildUserPath } from '../../domain/documentPaths.js';
import { createBackendError } from '../support/createFakeServer.js';
import { COUPLE_ID, createExpense, USER_ID } from '../support/recordFactories.js';
import {
  advanceTime,
  enterText,
  pickDate,
  pressControl,
  renderApp,
  TODAY,
} from '../support/renderApp.js';
import { navigateToSettings } from '../support/screenActions.js';
import { seedFakeCouple, USER } from '../support/seedFakeCouple.js';

const CODE = 'K7M4XD';

function createRefusal(reason) {
  return Object.assign(createBackendError('functions/failed-precondition'), {
    details: { reason },
  });
}

/** Renders the app with mock membership functions that change the fake server as the real ones would. */
async function renderWithFunctions(options) {
  const backend = {
    createCouple: jest.fn(async ({ startDate, shouldCreateInvite }) => {
      const invite = { inviteCode: CODE, inviteExpiresAt: Date.now() + millisecondsInDay };
      seedFakeCouple(app.server, {
        members: [USER],
        couple: { startDate, ...(shouldCreateInvite && invite) },
      });
    }),
    joinCouple: jest.fn(async () => seedFakeCouple(app.server)),
    unpair: jest.fn(async () => {
      const { getDocument, setDocument } = app.server;
      const couple = {
        ...getDocument(buildCouplePath(COUPLE_ID)),
        id: 'couple-2',
        memberIds: [USER_ID],
      };
      setDocument(buildCouplePath(couple.id), couple);
      setDocument(buildUserPath(USER_ID), {
        ...getDocument(buildUserPath(USER_ID)),
        coupleId: couple.id,
      });
    }),
    deleteAccount: jest.fn(async () => app.server.setDocument(buildUserPath(USER_ID), null)),
  };
  const app = await renderApp({ backend, ...options });
  return app;
}

const renderFirstRun = (options) => renderWithFunctions({ members: [], ...options });

async function renderSettings(options) {
  const app = await renderWithFunctions(options);
  await navigateToSettings();
  return app;
}

async function submitCode(text) {
  await pressControl('Join', 'tab');
  await enterText('Invite code', text);
  await pressControl('Join my partner');
}

describe('first run', () => {
  test('starting solo sends the nickname and start date, and opens the map', async () => {
    const { backend } = await renderFirstRun();
    await pickDate('Our first day', '2026-01-06');

    await pressControl('Start on my own');

    expect(backend.createCouple).toHaveBeenCalledWith(
      expect.objectContaining({
        nickname: 'Jiwoo',
        startDate: '2026-01-06',
        shouldCreateInvite: false,
      }),
    );
    expect(screen.getByText('D+10')).toBeOnTheScreen();
  });

  test('a blank nickname is refused on the phone', async () => {
    const { backend } = await renderFirstRun();
    await enterText('Your nickname', ' ');

    await pressControl('Create invite code');

    expect(screen.getByText('Enter a nickname.')).toBeOnTheScreen();
    expect(backend.createCouple).not.toHaveBeenCalled();
  });

  test('pairing explains that it needs a connection', async () => {
    const { adapters } = await renderFirstRun();

    act(() => adapters.connectivity.setOnline(false));

    expect(screen.getByText('This needs an internet connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create invite code' })).toBeDisabled();
  });

  test('the user can sign out', async () => {
    await renderFirstRun();

    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
  });
});

describe('an invite', () => {
  async function renderInvite() {
    const app = await renderFirstRun();
    await pressControl('Create invite code');
    return app;
  }

  test.each([
    ['Copy', 'copyText', CODE],
    ['Share', 'shareText', expect.stringContaining(CODE)],
  ])('%s passes the code to %s', async (label, methodName, expectedText) => {
    const { adapters } = await renderInvite();

    await pressControl(label);

    expect(adapters.sharing[methodName]).toHaveBeenCalledWith(expectedText);
  });

  test.each([
    [90, 'It works once and expires in 22 h 29 min.'],
    [24 * 60, 'Your code has expired'],
  ])('after %i minutes reads "%s"', async (minuteCount, expectedText) => {
    await renderInvite();

    jest.setSystemTime(Date.now() + minuteCount * millisecondsInMinute);
    await advanceTime(1000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('announces no partner before their nickname has arrived', async () => {
    const { server } = await renderInvite();

    seedFakeCouple(server, { members: [USER], couple: { memberIds: [USER_ID, 'new-partner'] } });
    await advanceTime();

    expect(screen.queryByText(/are paired/)).toBeNull();
  });

  test('is replaced by the map when the partner joins', async () => {
    const { server } = await renderInvite();

    seedFakeCouple(server);
    await advanceTime();
    await pressControl('Let’s go');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});

describe('joining', () => {
  test('a pasted invitation pairs the user', async () => {
    const { backend } = await renderFirstRun();

    await submitCode(`Open the app, choose Join and enter this code: ${CODE}`);

    expect(backend.joinCouple).toHaveBeenCalledWith(expect.objectContaining({ code: CODE }));
    expect(screen.getByText('You and Minjun are paired')).toBeOnTheScreen();
  });

  test('an incomplete code uses no attempt', async () => {
    const { backend } = await renderFirstRun();

    await submitCode('K7M');

    expect(screen.getByText('Enter all 6 characters.')).toBeOnTheScreen();
    expect(backend.joinCouple).not.toHaveBeenCalled();
  });

  test.each([
    [/That code has expired/, createRefusal('expired')],
    [/Too many tries/, createRefusal('tooManyAttempts')],
    [/Couldn’t connect/, createBackendError('functions/internal')],
  ])('a failure shows %s and is not reported', async (expectedMessage, error) => {
    const { adapters, backend } = await renderFirstRun();
    backend.joinCouple.mockRejectedValue(error);

    await submitCode(CODE);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(adapters.crashReporter.reportError).not.toHaveBeenCalled();
  });
});

describe('records from an earlier relationship', () => {
  async function renderChoice() {
    const app = await renderSettings({ members: [USER] });
    app.backend.createCouple.mockRejectedValueOnce(createRefusal('choiceRequired'));
    await pressControl('Invite partner');
    await pressControl('Create invite code');
    return app;
  }

  test('starting fresh repeats the request with the choice and a new start date', async () => {
    const { backend } = await renderChoice();

    await pressControl(/Start fresh/, 'radio');
    await pressControl('Continue');

    expect(backend.createCouple).toHaveBeenLastCalledWith(
      expect.objectContaining({ earlierRecords: 'startFresh', startDate: TODAY }),
    );
  });

  test('the choice is still open after a visit to Backup', async () => {
    await renderChoice();

    await pressControl('Export a backup first');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('leaving', () => {
  test('Unpair shows the open balance', async () => {
    await renderSettings({ records: { expenses: [createExpense()] } });

    await pressControl('Unpair');

    expect(screen.getByText(/Minjun owes Jiwoo ₩15,000/)).toBeOnTheScreen();
  });

  test('unpairing sends the choice and opens the map of the new couple', async () => {
    const { backend } = await renderSettings();
    await pressControl('Unpair');

    await pressControl(/Keep a copy/, 'radio');
    await pressControl('Unpair now');

    expect(backend.unpair).toHaveBeenCalledWith({ shouldKeepCopy: true, today: TODAY });
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('deleting the account returns to sign-in', async () => {
    await renderSettings();
    await pressControl('Delete account');

    await pressControl('Delete my account');

    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
  });

  test('deleting the account leaves its id nowhere in storage', async () => {
    const { adapters } = await renderSettings();
    await pressControl('Delete account');

    await pressControl('Delete my account');

    expect([...adapters.storage.values].join()).not.toContain(USER_ID);
  });

  test('a partner who left while the app was closed is announced at one launch only', async () => {
    const { adapters } = await renderApp();

    screen.unmount();
    await renderApp({ adapters, members: [USER] });
    expect(screen.getByText('You’re no longer paired')).toBeOnTheScreen();

    screen.unmount();
    await renderApp({ adapters, members: [USER] });
    expect(screen.queryByText('You’re no longer paired')).toBeNull();
  });
});
