import { addCalendarDays, toCalendarDate } from '../../utils/calendarDate.js';
import { createSeededCouple, expect, test } from './support/fixtures.js';

test('adding an anniversary with a reminder schedules it', async ({ openPhone }) => {
  const date = addCalendarDays(toCalendarDate(Date.now()), 20);
  const expectedTriggerAtMs = new Date(`${addCalendarDays(date, -7)}T09:00`).getTime();
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);

  await page.getByRole('tab', { name: 'Together' }).click();
  await page.getByRole('button', { name: 'Add an anniversary' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Concert');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.locator('input[type=date]').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: '1 week' }).click();
  await page.getByRole('button', { name: 'Save anniversary' }).click();

  await expect(page.getByRole('button', { name: /Concert/ })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...window.previewNotifications.scheduled.values()]))
    .toContainEqual(
      expect.objectContaining({ title: 'Concert', triggerAtMs: expectedTriggerAtMs }),
    );
});
