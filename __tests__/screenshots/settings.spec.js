import { millisecondsInDay } from 'date-fns/constants';
import { adminFirestore } from '../../dev/sampleData/emulatorAdmin.js';
import { seedRecords } from '../../dev/sampleData/seedCouple.js';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { createSeededCouple } from '../e2e/support/fixtures.js';
import {
  createAnniversary,
  createExpense,
  createMission,
  createPlace,
} from '../support/recordFactories.js';
import { test } from './fixtures.js';

function deleteDaysAgo(dayCount) {
  return { deleted: true, updatedAt: Date.now() - dayCount * millisecondsInDay };
}

const PLACE = createPlace({ name: '연남동 루프탑 카페', ...deleteDaysAgo(0) });
const ANNIVERSARY = createAnniversary({ title: '첫 여행', ...deleteDaysAgo(12) });
const EXPENSE = createExpense({ memo: '저녁', ...deleteDaysAgo(3) });

function buildDeletedRecords({ memberIds: [paidBy, counterpartyId] }) {
  return {
    places: [PLACE],
    expenses: [{ ...EXPENSE, paidBy, counterpartyId }],
    anniversaries: [ANNIVERSARY],
    missions: [
      createMission({ title: 'Cook a new dish together every weekend', ...deleteDaysAgo(29) }),
    ],
  };
}

async function openSettings({ openPhone, t }, couple) {
  const page = await openPhone(couple.logins[0]);
  // A row's name continues with its subtitle, and "Back" must not match "Backup".
  const pressButton = (name) =>
    page
      .getByRole('button', { name: new RegExp(`(^| )${name}( |$)`) })
      .last()
      .click();
  await page.getByRole('tab', { name: t('tabs.Together'), exact: true }).click();
  await pressButton(t('settings:title'));
  return { page, pressButton };
}

test('settings', async ({ openPhone, captureScreen, t }) => {
  const { page, pressButton } = await openSettings({ openPhone, t }, await createSeededCouple());
  await captureScreen(page, 'settings');

  async function captureOpened(openKey, name, closeKey) {
    await pressButton(t(openKey));
    await captureScreen(page, name);
    await pressButton(t(closeKey));
  }

  await captureOpened('settings:nickname.change', 'settings-nickname', 'actions.close');
  await captureOpened('sync:title', 'sync-synced', 'actions.back');
  await captureOpened('sync:recentlyDeleted.title', 'sync-deleted-empty', 'actions.back');
  await captureOpened('settings:language.title', 'settings-language', 'actions.close');
  await captureOpened('settings:theme.title', 'settings-theme', 'actions.close');
  await captureOpened('settings:signOut.title', 'settings-signOut', 'actions.cancel');
  await page.evaluate(() =>
    Object.assign(window.previewNotifications, { permissionStatus: 'denied' }),
  );
  // Settings reads the permission when it opens.
  await pressButton(t('actions.back'));
  await pressButton(t('settings:title'));
  const milestoneSwitch = page.getByRole('switch').first();
  await milestoneSwitch.click();
  await milestoneSwitch.evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'settings-reminders');
  await page.getByRole('button', { name: t('pairing:deleteAccount.row') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await pressButton(t('settings:about.title'));
  await captureScreen(page, 'settings-about');
  await page.getByText(t('settings:about.credits.design.text')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-credits');
});

test('sync states', async ({ openPhone, captureScreen, t }) => {
  const couple = await createSeededCouple({ buildRecords: buildDeletedRecords });
  const { page, pressButton } = await openSettings({ openPhone, t }, couple);
  const restoreRecord = (title) => pressButton(t('sync:recentlyDeleted.restoreNamed', { title }));
  await page.getByText(t('sync:summary.synced.title')).waitFor();
  await pressButton(t('sync:recentlyDeleted.title'));
  await captureScreen(page, 'sync-deleted');

  await page.context().setOffline(true);
  await restoreRecord(PLACE.name);
  await restoreRecord(ANNIVERSARY.title);
  await pressButton(t('actions.back'));
  await pressButton(t('settings:signOut.title'));
  await captureScreen(page, 'settings-signOut-unsent');
  await pressButton(t('actions.cancel'));
  await pressButton(t('sync:title'));
  await captureScreen(page, 'sync-pending');

  await adminFirestore.doc(buildRecordPath(couple.coupleId, 'places', PLACE.id)).delete();
  const partnerEdit = { title: '부산 여행', updatedAt: Date.now(), updatedBy: couple.logins[1].id };
  await seedRecords(couple.coupleId, {
    anniversaries: [{ ...ANNIVERSARY, ...partnerEdit, deleted: false }],
  });
  await page.context().setOffline(false);
  await page.getByText(t('sync:purged')).waitFor();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'sync-replaced');
  await pressButton(t('sync:replaced.dismiss'));
  await captureScreen(page, 'sync-failed');

  await pressButton(t('actions.back'));
  await pressButton(t('actions.back'));
  await page.getByRole('tab', { name: t('tabs.Places') }).click();
  await captureScreen(page, 'sync-failed-row');
  await pressButton(t('sync:discard'));
  await captureScreen(page, 'sync-discard');
  await pressButton(t('sync:discardDialog.confirm'));

  // A route without a response holds every upload open.
  await page.route(/Firestore\/Write/, () => {});
  await page.getByRole('tab', { name: t('tabs.Together'), exact: true }).click();
  await pressButton(t('settings:title'));
  await pressButton(t('sync:recentlyDeleted.title'));
  await pressButton(EXPENSE.memo);
  await page
    .getByText(t('sync:uploading', { count: 1 }))
    .last()
    .waitFor();
  await captureScreen(page, 'sync-slow');
});

// openPhone fails a test on a console error, which this scene causes on purpose.
test('error screen', async ({ page, captureScreen, t }) => {
  await page.addInitScript(() => {
    window.indexedDB.open = () => {
      throw new Error('storage is unavailable');
    };
  });
  await page.goto('/');
  await page.getByText(t('settings:crash.title')).waitFor();
  // The development server draws its own report of the error above the app.
  await page.evaluate(() =>
    document.querySelectorAll('body > div:not(#root)').forEach((element) => element.remove()),
  );
  await captureScreen(page, 'error');
});
