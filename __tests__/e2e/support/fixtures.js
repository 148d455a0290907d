import { expect, test as baseTest } from '@playwright/test';
import { toCalendarDate } from '../../../utils/calendarDate.js';
import { seedTestCouple } from '../../emulator/support/serverData.js';
import { createLogin } from '../../support/createLogin.js';

export { createLogin, expect };

// Chromium logs every refused or offline request, which tests cause on purpose.
const NETWORK_MESSAGE_PATTERN = /Failed to load resource|Could not reach Cloud Firestore backend/;

/** Like seedTestCouple, for a couple whose dates are relative to the browser's real clock. */
export function createSeededCouple({ names, startDate, buildRecords } = {}) {
  const today = toCalendarDate(Date.now());
  return seedTestCouple({
    names,
    startDate: startDate ?? today,
    records: (memberIds) => buildRecords?.({ today, memberIds }),
  });
}

/** Loads the preview with `login` as the only account that its sign-in offers. */
export async function openPreview(page, login) {
  await page.addInitScript((testLogins) => Object.assign(window, { testLogins }), [login]);
  await page.goto('/');
}

export const test = baseTest.extend({
  /**
   * `openPhone(login, contextOptions)` resolves with a page that has storage of its own and is
   * signed in as `login`, or signed out when `login` is null. Console errors fail the test.
   */
  async openPhone({ browser }, provide) {
    const contexts = [];
    const errorMessages = [];

    await provide(async (login, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errorMessages.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE_PATTERN.test(message.text())) {
          errorMessages.push(message.text());
        }
      });
      await openPreview(page, login ?? createLogin('Jiwoo'));
      if (login) {
        await page.getByRole('button', { name: /Google/ }).click();
        await page.getByRole('button', { name: login.name }).click();
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },
});
