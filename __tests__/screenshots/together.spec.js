import { addCalendarDays, toCalendarDate } from '../../utils/calendarDate.js';
import { createSeededCouple } from '../e2e/support/fixtures.js';
import { createAnniversary } from '../support/recordFactories.js';
import { createSampleCouple, test as screenshotTest } from './fixtures.js';

const LONG_TITLE = 'The night we got lost in Ikseon-dong 골목길';

const getRelativeDate = (dayCount) => addCalendarDays(toCalendarDate(Date.now()), dayCount);
const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

const test = screenshotTest.extend({
  /** `openTogether(couple)` resolves with a page that shows the first member's Together tab. */
  openTogether: ({ openPhone, t }, provide) =>
    provide(async ({ logins }) => {
      const page = await openPhone(logins[0]);
      await page.getByRole('tab', { name: t('tabs.Together') }).click();
      await page.getByText(t('together:allAnniversaries')).waitFor();
      await page
        .getByRole('button', { name: t('reminders:view'), exact: true })
        .waitFor({ state: 'hidden' });
      return page;
    }),
});

test('together with history', async ({ openTogether, captureScreen, t, locale }) => {
  const page = await openTogether(
    await createSampleCouple(locale === 'ko' ? ['지우', '민준'] : undefined),
  );
  await captureScreen(page, 'together');

  await pressButton(page, t('together:allAnniversaries'));
  await captureScreen(page, 'together-upcoming');
  await page.getByRole('tab', { name: t('together:list.past') }).click();
  await captureScreen(page, 'together-past');

  await pressButton(page, 'Meeting the parents');
  await captureScreen(page, 'together-form-past');
  await pressButton(page, t('together:delete.action'));
  await captureScreen(page, 'together-delete');
});

test('together before pairing', async ({ openTogether, captureScreen, t }) => {
  const page = await openTogether(
    await createSeededCouple({ names: ['Jiwoo'], startDate: getRelativeDate(3) }),
  );
  await captureScreen(page, 'together-solo');

  await pressButton(page, t('together:allAnniversaries'));
  await page.getByRole('tab', { name: t('together:list.past') }).click();
  await captureScreen(page, 'together-past-empty');

  await pressButton(page, t('together:addAnniversary'));
  await captureScreen(page, 'together-form-new');
  await pressButton(page, t('together:form.save'));
  await captureScreen(page, 'together-form-errors');
  await pressButton(page, t('dates.choose'));
  await captureScreen(page, 'together-form-date');
});

test('together on a milestone', async ({ openTogether, captureScreen, t }) => {
  const page = await openTogether(await createSeededCouple({ startDate: getRelativeDate(-999) }));
  await captureScreen(page, 'together-celebration');

  await pressButton(page, t('together:celebration.share'));
  await captureScreen(page, 'together-share');
});

test('together with a due reminder', async ({ openTogether, captureScreen, t }) => {
  const anniversary = createAnniversary({
    title: LONG_TITLE,
    date: getRelativeDate(3),
    remindDaysBefore: 7,
  });
  const page = await openTogether(
    await createSeededCouple({
      names: ['Jiwoo the Navigator', '세상에서 제일 귀여운 우리 민준이'],
      startDate: getRelativeDate(-40),
      buildRecords: () => ({ anniversaries: [anniversary] }),
    }),
  );
  await captureScreen(page, 'together-due');

  await page.evaluate(() =>
    Object.assign(window.previewNotifications, { permissionStatus: 'denied' }),
  );
  await pressButton(page, LONG_TITLE);
  await page.getByRole('tab', { name: t('together:reminder.presets.day') }).click();
  await page.getByRole('button', { name: t('actions.openSettings') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'together-form-denied');

  await page.context().setOffline(true);
  await pressButton(page, t('together:form.save'));
  await captureScreen(page, 'together-offline');
});
