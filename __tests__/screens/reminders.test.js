import { act, screen } from '@testing-library/react-native';
import { buildCouplePath, buildUserPath } from '../../domain/documentPaths.js';
import { createFakeNotifications } from '../support/createFakeNotifications.js';
import { createTestAdapters } from '../support/createTestAdapters.js';
import { emitAppState } from '../support/emitAppState.js';
import { COUPLE_ID, createAnniversary, USER_ID } from '../support/recordFactories.js';
import { advanceTime, pressControl, renderApp } from '../support/renderApp.js';
import { navigateToSettings, receivePartnerWrite } from '../support/screenActions.js';

const CONCERT = createAnniversary({
  title: 'Concert',
  date: '2026-01-20',
  repeatsYearly: false,
  remindDaysBefore: 1,
});
const DUE_CONCERT = { ...CONCERT, remindDaysBefore: 7 };

async function renderWithPermission(status, anniversary = CONCERT) {
  const notifications = createFakeNotifications(status);
  const adapters = { ...createTestAdapters(), notifications };
  const app = await renderApp({ adapters, records: { anniversaries: [anniversary] } });
  const listTitles = () => notifications.listScheduled().map(({ title }) => title);
  return { ...app, notifications, listTitles };
}

async function patchServerDocument(server, path, changes) {
  server.setDocument(path, { ...server.getDocument(path), ...changes });
  await advanceTime();
}

describe('scheduling', () => {
  test('launching schedules anniversaries and milestones', async () => {
    const { listTitles } = await renderWithPermission('granted');

    expect(listTitles()).toEqual(expect.arrayContaining(['Concert', 'Day 300', '1 year']));
  });

  test('an edit by the partner updates the notification', async () => {
    const { server, listTitles } = await renderWithPermission('granted');

    await receivePartnerWrite(server, 'anniversaries', { ...CONCERT, title: 'Musical' });

    expect(listTitles()[0]).toBe('Musical');
  });

  test('turning milestones off leaves only the anniversaries', async () => {
    const { listTitles } = await renderWithPermission('granted');
    await navigateToSettings();

    await pressControl('Milestones', 'switch');

    expect(listTitles()).toEqual(['Concert']);
  });

  test('a language change rewrites the notifications', async () => {
    const { listTitles } = await renderWithPermission('granted');
    await navigateToSettings();

    await pressControl(/^Language/);
    await pressControl('한국어', 'radio');

    expect(listTitles()).toContain('300일');
  });

  test('signing out cancels every notification', async () => {
    const { backend, listTitles } = await renderWithPermission('granted');

    await act(backend.signOut);
    await advanceTime();

    expect(listTitles()).toEqual([]);
  });

  test('leaving the couple cancels every notification', async () => {
    const { server, listTitles } = await renderWithPermission('granted');

    await patchServerDocument(server, buildUserPath(USER_ID), { coupleId: null });

    expect(listTitles()).toEqual([]);
  });

  test('an unpairing cancels every notification, although the records stay', async () => {
    const { server, listTitles } = await renderWithPermission('granted');

    await patchServerDocument(server, buildCouplePath(COUPLE_ID), { memberIds: [USER_ID] });

    expect(listTitles()).toEqual([]);
  });

  test('closing the app keeps the notifications', async () => {
    const { listTitles } = await renderWithPermission('granted');

    screen.unmount();
    await advanceTime();

    expect(listTitles()).toContain('Concert');
  });
});

describe('permission', () => {
  test('launching does not request it', async () => {
    const { notifications } = await renderWithPermission('undetermined');

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('saving the first reminder requests it and schedules the reminder', async () => {
    const { listTitles } = await renderWithPermission('undetermined', {
      ...CONCERT,
      remindDaysBefore: null,
    });
    await pressControl('Together', 'tab');
    await pressControl(/Concert/);

    await pressControl('Reminder', 'switch');
    await pressControl('Save anniversary');

    expect(listTitles()).toContain('Concert');
  });

  test('a denied permission links to the system settings', async () => {
    const { notifications } = await renderWithPermission('denied');
    await navigateToSettings();

    await pressControl(/Notifications are off/);

    expect(notifications.openSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in the system settings schedules reminders on return', async () => {
    const { notifications, listTitles } = await renderWithPermission('denied');
    notifications.getPermissionStatus.mockResolvedValue('granted');

    await act(async () => emitAppState('active'));
    await advanceTime();

    expect(listTitles()).toContain('Concert');
  });
});

describe('tapping a notification', () => {
  test('opens Together from another screen', async () => {
    const { notifications } = await renderWithPermission('granted');
    await navigateToSettings();

    act(notifications.pressNotification);
    await advanceTime();

    expect(screen.getByRole('tab', { name: 'Together' })).toBeSelected();
  });

  test('opens Together on a cold start', async () => {
    const adapters = createTestAdapters();
    adapters.notifications.subscribeToPresses.mockImplementationOnce((onPress) => onPress());

    await renderApp({ adapters });

    expect(screen.getByRole('tab', { name: 'Together' })).toBeSelected();
  });
});

describe('a due reminder without permission', () => {
  test('is announced at launch', async () => {
    await renderWithPermission('denied', DUE_CONCERT);

    expect(screen.getByText('Concert is in 5 days')).toBeOnTheScreen();
  });

  test('is not announced again at the next launch', async () => {
    const { adapters } = await renderWithPermission('denied', DUE_CONCERT);
    screen.unmount();

    await renderApp({ adapters, records: { anniversaries: [DUE_CONCERT] } });

    expect(screen.queryByText('Concert is in 5 days')).toBeNull();
  });

  test('stays on Together until it is dismissed', async () => {
    await renderWithPermission('denied', DUE_CONCERT);
    await pressControl('View');
    expect(screen.getByText('In 5 days · Tue, Jan 20')).toBeOnTheScreen();

    await pressControl('Dismiss the reminder for Concert');

    expect(screen.queryByText('In 5 days · Tue, Jan 20')).toBeNull();
  });
});
